import notifee, { EventType, type Event } from '@notifee/react-native';
import { AppRegistry, Platform } from 'react-native';
import type { Occurrence } from '@/domain/schedules/schedule';
import { createTimeZone } from '@/domain/schedules/timeZone';
import { getAccess, openNotificationSettings, requestPermission } from './notifeeAccess';
import { cancelTrigger, createTrigger, listTriggers, parseNotificationId } from './notifeeTriggers';
import type { NotificationEventHandler, Notifications } from './Notifications';

/** Equals `TASK_NAME` in TimeZoneReceiver.kt. */
const TIME_ZONE_TASK_NAME = 'StarlingTimeZoneChanged';

/** On iOS, notifee emits each event one second late, including the tap that launched the app. */
const IOS_LAUNCH_EVENT_DELAY_MS = 1200;

function waitUntil(epochMs: number): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, Math.max(0, epochMs - Date.now())));
}

export function createDeviceNotifications(): Notifications {
    const createdAt = Date.now();
    let eventHandler: NotificationEventHandler | undefined;
    let pressedOccurrence: Occurrence | null = null;

    async function forwardEvent({ type, detail }: Event): Promise<void> {
        const occurrence = parseNotificationId(detail.notification?.id);
        if (occurrence && type === EventType.DELIVERED) {
            await eventHandler?.({ type: 'delivered', occurrence });
        } else if (occurrence && type === EventType.PRESS) {
            pressedOccurrence = occurrence;
            await eventHandler?.({ type: 'pressed', occurrence });
        }
    }

    /** Under the iOS scene life cycle, and at times on Android, only the press event reports the tap. */
    async function getLaunchOccurrence(): Promise<Occurrence | null> {
        if (Platform.OS === 'ios') {
            await waitUntil(createdAt + IOS_LAUNCH_EVENT_DELAY_MS);
        }
        const initialNotification = await notifee.getInitialNotification();
        return pressedOccurrence ?? parseNotificationId(initialNotification?.notification.id);
    }

    notifee.onForegroundEvent(forwardEvent);
    notifee.onBackgroundEvent(forwardEvent);
    AppRegistry.registerHeadlessTask(
        TIME_ZONE_TASK_NAME,
        () => async () => eventHandler?.({ type: 'timeZoneChanged' }),
    );

    return {
        maxTriggerCount: Platform.OS === 'ios' ? 64 : 50,
        getTimeZone: () => createTimeZone(),
        getAccess,
        requestPermission,
        openNotificationSettings,
        openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
        listTriggers,
        createTrigger,
        cancelTrigger,
        getLaunchOccurrence,
        setEventHandler(handler) {
            eventHandler = handler;
        },
    };
}

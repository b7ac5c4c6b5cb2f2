import notifee, { EventType, type Event } from '@notifee/react-native';
import { AppRegistry, Platform } from 'react-native';
import type { Occurrence } from '@/domain/schedules/schedule';
import { createTimeZone } from '@/domain/schedules/timeZone';
import { getAccess, openNotificationSettings, requestPermission } from './notifeeAccess';
import { cancelTrigger, createTrigger, listTriggers, parseNotificationId } from './notifeeTriggers';
import type { NotificationEventHandler, Notifications } from './Notifications';

/** Equals `TASK_NAME` in TimeZoneReceiver.kt. */
const TIME_ZONE_TASK_NAME = 'StarlingTimeZoneChanged';

export function createDeviceNotifications(): Notifications {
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

    /** On Android, at times only the press event reports the tap. On iOS that event is 2 seconds late. */
    async function getLaunchOccurrence(): Promise<Occurrence | null> {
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

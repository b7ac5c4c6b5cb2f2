import notifee, { AlarmType, AndroidImportance, TriggerType } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Occurrence } from '@/domain/schedules/schedule';
import { t } from '@/i18n';
import { lightTheme } from '@/theme';
import type { Trigger } from './Notifications';

export const CHANNEL_ID = 'schedules';

const NOTIFICATION_ID_PATTERN = /^schedule:(\d+):(.+)$/;

function createNotificationId({ scheduleId, fireAt }: Occurrence): string {
    return `schedule:${fireAt}:${scheduleId}`;
}

export function parseNotificationId(notificationId = ''): Occurrence | null {
    const [, fireAt, scheduleId] = NOTIFICATION_ID_PATTERN.exec(notificationId) ?? [];
    return scheduleId === undefined ? null : { scheduleId, fireAt: Number(fireAt) };
}

/** On Android, notifee parses a notification's text as HTML. */
function escapeText(text: string): string {
    return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

export async function createTrigger(trigger: Trigger): Promise<void> {
    await notifee.createChannel({
        id: CHANNEL_ID,
        name: t('schedules.title'),
        importance: AndroidImportance.HIGH,
        sound: 'default',
    });
    await notifee.createTriggerNotification(
        {
            id: createNotificationId(trigger),
            title: escapeText(trigger.title),
            body: escapeText(trigger.body),
            android: {
                channelId: CHANNEL_ID,
                smallIcon: 'ic_notification',
                color: lightTheme.colors.star,
                // Without a press action, a tap does not open the app.
                pressAction: { id: 'default' },
            },
            ios: { sound: 'default', foregroundPresentationOptions: { sound: false } },
        },
        {
            type: TriggerType.TIMESTAMP,
            timestamp: trigger.fireAt,
            alarmManager: {
                type: trigger.isExact
                    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
                    : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
            },
        },
    );
}

export function cancelTrigger(occurrence: Occurrence): Promise<void> {
    return notifee.cancelTriggerNotification(createNotificationId(occurrence));
}

export async function listTriggers(): Promise<Occurrence[]> {
    const notificationIds = await notifee.getTriggerNotificationIds();
    return notificationIds.flatMap((notificationId) => parseNotificationId(notificationId) ?? []);
}

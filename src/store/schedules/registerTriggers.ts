import { millisecondsInHour } from 'date-fns/constants';
import { planOccurrences } from '@/domain/schedules/planOccurrences';
import { isSameOccurrence, type Occurrence, type Schedule } from '@/domain/schedules/schedule';
import { t } from '@/i18n';
import type { Notifications } from '@/services/notifications/Notifications';
import { notificationAccessChanged } from '../notificationAccess/slice';
import type { AppThunk } from '../types';
import { selectEnabledSchedules } from './slice';

const MAX_INEXACT_ALARM_DELAY_MS = millisecondsInHour;

/** Tells whether a pending trigger is past its time, but can still be delivered. */
function isAwaitingDelivery(
    { scheduleId, fireAt }: Occurrence,
    schedules: Schedule[],
    nowMs: number,
): boolean {
    const isRecent = fireAt <= nowMs && nowMs - fireAt <= MAX_INEXACT_ALARM_DELAY_MS;
    return isRecent && schedules.some(({ id }) => id === scheduleId);
}

async function replaceTriggers(
    notifications: Notifications,
    schedules: Schedule[],
    isExact: boolean,
): Promise<void> {
    const pendingOccurrences = await notifications.listTriggers();
    const nowMs = Date.now();
    const dueOccurrences = pendingOccurrences.filter((pending) =>
        isAwaitingDelivery(pending, schedules, nowMs),
    );
    const plannedOccurrences = planOccurrences(schedules, {
        nowMs,
        timeZone: notifications.getTimeZone(),
        maxCount: notifications.maxTriggerCount - dueOccurrences.length,
    });

    const keptOccurrences = [...dueOccurrences, ...plannedOccurrences];
    for (const occurrence of pendingOccurrences) {
        if (!keptOccurrences.some((kept) => isSameOccurrence(kept, occurrence))) {
            await notifications.cancelTrigger(occurrence);
        }
    }
    // A pending trigger is created again too: its text or precision may be stale, or its alarm cancelled.
    for (const { id, targetName: title } of schedules) {
        const content = { title, body: t('schedules.notificationBody'), isExact };
        for (const occurrence of plannedOccurrences.filter(({ scheduleId }) => scheduleId === id)) {
            await notifications.createTrigger({ ...occurrence, ...content });
        }
    }
}

/** Reads the notification permissions, and makes the system's triggers match the enabled schedules. */
export function registerTriggers(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { notifications, logger }) => {
        try {
            const access = await notifications.getAccess();
            dispatch(notificationAccessChanged(access));
            // Also without the permission: the user can grant it in the system's settings while the app is closed.
            await replaceTriggers(
                notifications,
                selectEnabledSchedules(getState()),
                access.allowsExactAlarms,
            );
            dispatch(notificationAccessChanged({ hasRegistrationFailed: false }));
        } catch (error) {
            logger.warn('Registering notification triggers failed', error);
            dispatch(notificationAccessChanged({ hasRegistrationFailed: true }));
        }
    };
}

import { millisecondsInMinute } from 'date-fns/constants';
import { computeNextFireAt } from '@/domain/schedules/computeNextFireAt';
import type { Occurrence, Schedule } from '@/domain/schedules/schedule';
import { t } from '@/i18n';
import type { NotificationEvent } from '@/services/notifications/Notifications';
import { selectIsInForeground } from '../lifecycle/slice';
import { noticeShown } from '../notice/slice';
import { selectIsPlaying } from '../playback/slice';
import type { AppThunk } from '../types';
import { notificationPressed, occurrenceRequested } from './actions';
import { scheduleUpdated, selectEnabledSchedules, selectSchedules } from './slice';
import { selectTargetName, selectTargetStatus } from './targetSelectors';

/** A timer that is later than this means that the app was not running at the scheduled time. */
const MAX_TIMER_LATENESS_MS = 10_000;
/** Covers a usual inexact alarm, but not one that Android delivers after the phone was switched off. */
const MAX_DELIVERY_LATENESS_MS = 15 * millisecondsInMinute;

function refreshSchedule(schedule: Schedule): AppThunk {
    return (dispatch, getState, { notifications }) => {
        const { id, nextFireAt: fireAt } = schedule;
        const nowMs = Date.now();
        const nextFireAt = computeNextFireAt(schedule, nowMs, notifications.getTimeZone());
        // After the clock was set back, an occurrence that has played would block all earlier ones.
        const lastPlayedFireAt = schedule.lastPlayedFireAt > nextFireAt ? 0 : schedule.lastPlayedFireAt;
        dispatch(scheduleUpdated({ id, nextFireAt, lastPlayedFireAt }));

        const isDue = fireAt <= nowMs && nowMs - fireAt <= MAX_TIMER_LATENESS_MS;
        if (isDue && (selectIsInForeground(getState()) || selectIsPlaying(getState()))) {
            dispatch(occurrenceRequested({ scheduleId: id, fireAt }));
        }
    };
}

/** Recomputes `nextFireAt` of the enabled schedules, and plays one that is due while the app runs. */
export function refreshSchedules(): AppThunk {
    return (dispatch, getState) =>
        selectEnabledSchedules(getState()).forEach((schedule) => dispatch(refreshSchedule(schedule)));
}

/** Follows renamed targets, and disables the schedules whose target is missing. */
export function reconcileTargets(): AppThunk {
    return (dispatch, getState) => {
        for (const schedule of selectSchedules(getState())) {
            const targetName = selectTargetName(getState(), schedule) ?? schedule.targetName;
            if (targetName !== schedule.targetName) {
                dispatch(scheduleUpdated({ id: schedule.id, targetName }));
            }
            if (schedule.enabled && selectTargetStatus(getState(), schedule) === 'missing') {
                dispatch(scheduleUpdated({ id: schedule.id, enabled: false }));
                dispatch(noticeShown(t('schedules.notice.disabled', { name: targetName })));
            }
        }
    };
}

function handleDelivery(occurrence: Occurrence): AppThunk {
    return (dispatch, getState) => {
        const canStartPlayback = selectIsInForeground(getState()) || getState().playback.isPlayerSetUp;
        if (canStartPlayback && Date.now() - occurrence.fireAt <= MAX_DELIVERY_LATENESS_MS) {
            dispatch(occurrenceRequested(occurrence));
        }
    };
}

export function handleNotificationEvent(event: NotificationEvent): AppThunk {
    return (dispatch) => {
        dispatch(refreshSchedules());
        if (event.type === 'delivered') {
            dispatch(handleDelivery(event.occurrence));
        } else if (event.type === 'pressed') {
            dispatch(notificationPressed(event.occurrence));
        }
    };
}

/** Plays the schedule whose notification opened the app. Resolves with whether one did. */
export function playLaunchSchedule(): AppThunk<Promise<boolean>> {
    return async (dispatch, _getState, { notifications, logger }) => {
        const occurrence = await notifications.getLaunchOccurrence().catch((error) => {
            logger.warn('Reading the launch notification failed', error);
            return null;
        });
        if (occurrence) {
            dispatch(occurrenceRequested(occurrence));
        }
        return occurrence !== null;
    };
}

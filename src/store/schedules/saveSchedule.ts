import { computeNextFireAt } from '@/domain/schedules/computeNextFireAt';
import type { ScheduleDefinition } from '@/domain/schedules/schedule';
import type { AppThunk } from '../types';
import { scheduleSaved, selectSchedule } from './slice';

/** Adds a schedule, or replaces the one with the same id. */
export function saveSchedule(definition: ScheduleDefinition): AppThunk {
    return (dispatch, getState, { notifications }) => {
        dispatch(
            scheduleSaved({
                ...definition,
                nextFireAt: computeNextFireAt(definition, Date.now(), notifications.getTimeZone()),
                lastPlayedFireAt: selectSchedule(getState(), definition.id)?.lastPlayedFireAt ?? 0,
            }),
        );
    };
}

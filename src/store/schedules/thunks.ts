// SKELETON(schedules): not implemented yet.
import type { AppThunk } from '../types';

/** Plays the schedule whose notification opened the app. Resolves with whether one did. */
export function playLaunchSchedule(): AppThunk<Promise<boolean>> {
    return async () => false;
}

// SKELETON(schedules): not implemented yet.
export const sleepTimer = {};

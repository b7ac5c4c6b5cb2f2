// SKELETON(schedules): not implemented yet.
export const sleepTimerReducer = (state: Record<string, never> = {}) => state;

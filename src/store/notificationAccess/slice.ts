// SKELETON(schedules): not implemented yet.
export const notificationAccessReducer = (state: Record<string, never> = {}) => state;

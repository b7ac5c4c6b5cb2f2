// SKELETON(schedules): not implemented yet.
export const schedulesReducer = (state: Record<string, never> = {}) => state;

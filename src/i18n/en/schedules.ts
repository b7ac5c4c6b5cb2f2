// SKELETON(schedules): not implemented yet.
export const schedules = {};

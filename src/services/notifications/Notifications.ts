// SKELETON(schedules): not implemented yet.
export type Notifications = Record<string, never>;

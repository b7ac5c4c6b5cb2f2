// SKELETON(schedules): not implemented yet.
export function SchedulesRow() {
    return null;
}

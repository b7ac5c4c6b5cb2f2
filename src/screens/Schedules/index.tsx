// SKELETON(schedules): not implemented yet.
export function SchedulesScreen() {
    return null;
}

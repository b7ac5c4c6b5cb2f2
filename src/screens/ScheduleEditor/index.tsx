// SKELETON(schedules): not implemented yet.
export function ScheduleEditorScreen() {
    return null;
}

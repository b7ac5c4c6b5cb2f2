// SKELETON(schedules): not implemented yet.
export function FakeTimePicker() {
    return null;
}

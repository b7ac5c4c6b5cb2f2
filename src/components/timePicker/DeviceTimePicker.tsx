// SKELETON(schedules): not implemented yet.
export function DeviceTimePicker() {
    return null;
}

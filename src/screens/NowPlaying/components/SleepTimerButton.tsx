// SKELETON(schedules): not implemented yet.
export function SleepTimerButton() {
    return null;
}

// SKELETON(history): not implemented yet.
export function QuickRateScreen() {
    return null;
}

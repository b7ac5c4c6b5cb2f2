// SKELETON(history): not implemented yet.
export function InsightsScreen() {
    return null;
}

// SKELETON(history): not implemented yet.
export function InsightsRow() {
    return null;
}

// SKELETON(sync): not implemented yet.
export function SyncScreen() {
    return null;
}

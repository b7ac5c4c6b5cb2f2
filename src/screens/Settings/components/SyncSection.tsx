// SKELETON(sync): not implemented yet.
export function SyncSection() {
    return null;
}

// SKELETON(backup): not implemented yet.
export function ImportExportScreen() {
    return null;
}

// SKELETON(backup): not implemented yet.
export function ImportExportRow() {
    return null;
}

// SKELETON(files): not implemented yet.
export function FilesScreen() {
    return null;
}

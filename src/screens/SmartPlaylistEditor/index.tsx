// SKELETON(browse): not implemented yet.
export function SmartPlaylistEditorScreen() {
    return null;
}

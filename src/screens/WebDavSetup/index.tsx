// SKELETON(sync): not implemented yet.
export function WebDavSetupScreen() {
    return null;
}

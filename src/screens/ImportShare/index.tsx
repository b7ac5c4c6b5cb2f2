// SKELETON(sharing): not implemented yet.
export function ImportShareScreen() {
    return null;
}

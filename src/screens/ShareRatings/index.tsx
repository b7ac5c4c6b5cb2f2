// SKELETON(sharing): not implemented yet.
export function ShareRatingsScreen() {
    return null;
}

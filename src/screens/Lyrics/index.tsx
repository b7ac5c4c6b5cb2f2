// SKELETON(lyrics): not implemented yet.
export function LyricsScreen() {
    return null;
}

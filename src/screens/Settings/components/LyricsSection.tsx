// SKELETON(lyrics): not implemented yet.
export function LyricsSection() {
    return null;
}

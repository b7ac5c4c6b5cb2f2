// SKELETON(lyrics): not implemented yet.
export type LyricsProvider = Record<string, never>;

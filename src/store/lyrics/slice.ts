// SKELETON(lyrics): not implemented yet.
export const lyricsReducer = (state: Record<string, never> = {}) => state;

// SKELETON(lyrics): not implemented yet.
export const lyricsSearchReducer = (state: Record<string, never> = {}) => state;

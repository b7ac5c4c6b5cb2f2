// SKELETON(browse): not implemented yet.
export const playlistTracksReducer = (state: Record<string, never> = {}) => state;

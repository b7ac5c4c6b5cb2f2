// SKELETON(browse): not implemented yet.
export const playlistsReducer = (state: Record<string, never> = {}) => state;

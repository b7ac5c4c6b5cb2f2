// SKELETON(browse): not implemented yet.
export const smartPlaylistsReducer = (state: Record<string, never> = {}) => state;

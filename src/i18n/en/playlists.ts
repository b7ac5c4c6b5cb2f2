// SKELETON(browse): not implemented yet.
export const playlists = {};

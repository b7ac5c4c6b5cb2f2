// SKELETON(lyrics): not implemented yet.
export const lyrics = {};

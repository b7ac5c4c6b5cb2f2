// SKELETON(midi): not implemented yet.
export const midi = {};

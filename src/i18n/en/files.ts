// SKELETON(files): not implemented yet.
export const files = {};

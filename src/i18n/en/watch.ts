// SKELETON(companions): not implemented yet.
export const watch = {};

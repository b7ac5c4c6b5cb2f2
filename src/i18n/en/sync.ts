// SKELETON(sync): not implemented yet.
export const sync = {};

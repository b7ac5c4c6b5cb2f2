// SKELETON(history): not implemented yet.
export const quickRate = {};

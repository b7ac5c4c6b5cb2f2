// SKELETON(library): not implemented yet.
export const library = {};

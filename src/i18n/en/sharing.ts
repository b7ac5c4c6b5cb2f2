// SKELETON(sharing): not implemented yet.
export const sharing = {};

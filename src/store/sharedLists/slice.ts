// SKELETON(sharing): not implemented yet.
export const sharedListsReducer = (state: Record<string, never> = {}) => state;

// SKELETON(sharing): not implemented yet.
export const sharedListItemsReducer = (state: Record<string, never> = {}) => state;

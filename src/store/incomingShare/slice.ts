// SKELETON(sharing): not implemented yet.
export const incomingShareReducer = (state: Record<string, never> = {}) => state;

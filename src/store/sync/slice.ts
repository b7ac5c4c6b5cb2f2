// SKELETON(sync): not implemented yet.
export const syncReducer = (state: Record<string, never> = {}) => state;

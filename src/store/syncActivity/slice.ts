// SKELETON(sync): not implemented yet.
export const syncActivityReducer = (state: Record<string, never> = {}) => state;

// SKELETON(history): not implemented yet.
export const historyReducer = (state: Record<string, never> = {}) => state;

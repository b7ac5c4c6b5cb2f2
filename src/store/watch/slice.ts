// SKELETON(companions): not implemented yet.
export const watchReducer = (state: Record<string, never> = {}) => state;

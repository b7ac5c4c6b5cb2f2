// SKELETON(history): not implemented yet.
export const quickRateReducer = (state: Record<string, never> = {}) => state;

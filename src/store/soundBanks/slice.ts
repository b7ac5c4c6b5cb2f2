// SKELETON(midi): not implemented yet.
export const soundBanksReducer = (state: Record<string, never> = {}) => state;

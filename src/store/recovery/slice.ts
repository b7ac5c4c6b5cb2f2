// SKELETON(backup): not implemented yet.
export const recoveryReducer = (state: Record<string, never> = {}) => state;

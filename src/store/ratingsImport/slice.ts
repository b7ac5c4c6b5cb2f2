// SKELETON(backup): not implemented yet.
export const ratingsImportReducer = (state: Record<string, never> = {}) => state;

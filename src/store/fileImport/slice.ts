// SKELETON(files): not implemented yet.
export const fileImportReducer = (state: Record<string, never> = {}) => state;

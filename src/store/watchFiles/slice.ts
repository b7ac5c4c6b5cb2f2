// SKELETON(companions): not implemented yet.
export const watchFilesReducer = (state: Record<string, never> = {}) => state;

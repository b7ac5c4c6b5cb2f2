// SKELETON(files): not implemented yet.
export const unreadableFilesReducer = (state: Record<string, never> = {}) => state;

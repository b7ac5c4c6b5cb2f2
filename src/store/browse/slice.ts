// SKELETON(browse): not implemented yet.
export const browseReducer = (state: Record<string, never> = {}) => state;

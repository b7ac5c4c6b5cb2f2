// SKELETON(library): not implemented yet.
export const libraryStarsReducer = (state: Record<string, never> = {}) => state;

export const browseIndexReducer = (state: null = null) => state;

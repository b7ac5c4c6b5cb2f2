import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

/**
 * `createSelector` that remembers only its last result. The default cache keeps one result for each
 * primitive argument, such as a search text, and a result here can hold 100,000 tracks.
 */
export const createSingleEntrySelector = createSelectorCreator({
    memoize: lruMemoize,
    argsMemoize: lruMemoize,
});

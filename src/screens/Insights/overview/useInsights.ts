import { useCallback } from 'react';
import { useAsyncResult } from '@/components/useAsyncResult';
import { computeInsights, type Insights } from '@/domain/insights/computeInsights';
import { createTrackLookup, selectLookupState } from '@/store/browse/trackLookups';
import { selectBrowseIndex, selectIsBrowseIndexCurrent } from '@/store/browseIndex/selectors';
import { useAppSelector } from '@/store/hooks';
import { selectIsLibrarySettled } from '@/store/library/selectors';

/** Returns `undefined` until the library is indexed and the first computation ends. */
export function useInsights(): Insights | undefined {
    const index = useAppSelector(selectBrowseIndex);
    const isReady = useAppSelector(
        (state) => selectIsLibrarySettled(state) && selectIsBrowseIndexCurrent(state),
    );
    const lookupState = useAppSelector(selectLookupState);
    const compute = useCallback(
        async () => (isReady ? computeInsights(index, createTrackLookup(lookupState)) : undefined),
        [index, isReady, lookupState],
    );
    return useAsyncResult(compute).result;
}

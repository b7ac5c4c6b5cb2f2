import { useCallback } from 'react';
import { useAsyncResult } from '@/components/hooks/useAsyncResult';
import { computeInsights, type Insights } from '@/domain/insights/computeInsights';
import { createTrackLookup, selectLookupState } from '@/store/browse/trackLookups';
import { selectBrowseIndex, selectIsMusicLoading } from '@/store/browseIndex/selectors';
import { useAppSelector } from '@/store/hooks';

/** Returns `undefined` until the library is indexed and the first computation ends. */
export function useInsights(): Insights | undefined {
    const index = useAppSelector(selectBrowseIndex);
    const isLoading = useAppSelector(selectIsMusicLoading);
    const lookupState = useAppSelector(selectLookupState);
    const compute = useCallback(
        async () => (isLoading ? undefined : computeInsights(index, createTrackLookup(lookupState))),
        [index, isLoading, lookupState],
    );
    return useAsyncResult(compute).result;
}

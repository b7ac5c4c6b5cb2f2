import { useCallback } from 'react';
import { useAsyncResult } from '@/components/hooks/useAsyncResult';
import { compareShare, matchItems, type ShareComparison } from '@/domain/sharing/compareShare';
import type { SharedItem } from '@/domain/sharing/share';
import { useAppSelector } from '@/store/hooks';
import { selectIsLibrarySettled } from '@/store/library/selectors';
import { selectStars } from '@/store/ratings/selectors';
import { selectTrackMatcher } from '@/store/tracks/selectors';

/** Compares `items` with the user's music and stars, in chunks. Returns `undefined` until the first result. */
export function useShareComparison(items: SharedItem[]): ShareComparison | undefined {
    const pendingMatcher = useAppSelector((state) =>
        selectIsLibrarySettled(state) ? selectTrackMatcher(state) : undefined,
    );
    const ratings = useAppSelector((state) => state.ratings);
    const ratingLinks = useAppSelector((state) => state.ratingLinks);

    const { result: matches } = useAsyncResult(
        useCallback(
            async () => pendingMatcher && matchItems(items, await pendingMatcher),
            [items, pendingMatcher],
        ),
    );
    const { result: comparison } = useAsyncResult(
        useCallback(
            async () =>
                matches &&
                compareShare(matches, (ratingKey) => selectStars({ ratings, ratingLinks }, ratingKey)),
            [matches, ratings, ratingLinks],
        ),
    );
    return comparison;
}

import { listValues } from '@/domain/collections/shardedMap';
import type { Rating } from '@/domain/ratings/rating';
import { hasRatingValue } from '@/domain/ratingsFile/ratingsFile';
import { selectShownRating } from '../ratings/selectors';
import type { RootState } from '../types';

/** Lists each rating once, as it is shown. Linked records are merged under the key of their local track. */
export function selectExportedRatings(state: RootState): Rating[] {
    const linkedKeys = new Set(Array.from(state.ratingLinks.values()).flat());
    const unlinkedRatings = listValues(state.ratings).filter(
        ({ trackId }) => !linkedKeys.has(trackId) && !state.ratingLinks.has(trackId),
    );
    const mergedRatings = Array.from(state.ratingLinks.keys()).flatMap((ratingKey) => {
        const shown = selectShownRating(state, ratingKey);
        return shown ? { ...shown, trackId: ratingKey } : [];
    });
    return unlinkedRatings.concat(mergedRatings).filter(hasRatingValue);
}

export function selectHasRatings(state: RootState): boolean {
    return Object.values(state.ratings).some((shard) => Object.values(shard).some(hasRatingValue));
}

import { getEntry } from '@/domain/collections/shardedMap';
import { mergeRatings } from '@/domain/ratings/mergeRatings';
import { getVisibleLove, type Love, type Rating } from '@/domain/ratings/rating';
import type { RootState } from '../types';

export type RatingState = Pick<RootState, 'ratings' | 'ratingLinks'>;

/** Returns what a track shows: the merge of its own record and the records linked to it. */
export function selectShownRating(
    { ratings, ratingLinks }: RatingState,
    ratingKey: string,
): Rating | undefined {
    let shown = getEntry(ratings, ratingKey);
    const linkedKeys = ratingLinks.get(ratingKey);
    if (!linkedKeys) {
        return shown;
    }
    for (const linkedKey of linkedKeys) {
        const linked = getEntry(ratings, linkedKey);
        if (linked) {
            shown = shown ? mergeRatings(shown, linked) : linked;
        }
    }
    return shown;
}

export function selectStars(state: RatingState, ratingKey: string): number {
    return selectShownRating(state, ratingKey)?.stars ?? 0;
}

export function selectVisibleLove(state: RootState, ratingKey: string): Love {
    return getVisibleLove(selectShownRating(state, ratingKey)?.love ?? 'none', state.settings.syncEnabled);
}

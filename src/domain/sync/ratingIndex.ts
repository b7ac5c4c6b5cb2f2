import { hasNewerField, mergeRatings } from '../ratings/mergeRatings';
import type { Rating } from '../ratings/rating';

/** One merged record for each rating key. */
export type RatingIndex = Map<string, Rating>;

export function mergeIntoIndex(index: RatingIndex, ratings: Iterable<Rating>): void {
    for (const rating of ratings) {
        const indexed = index.get(rating.trackId);
        index.set(rating.trackId, indexed ? mergeRatings(indexed, rating) : rating);
    }
}

/** Tells whether `index` lacks `rating` or holds an older value of one of its fields. */
export function isNewerThanIndex(rating: Rating, index: RatingIndex): boolean {
    const indexed = index.get(rating.trackId);
    return !indexed || hasNewerField(rating, indexed);
}

import { getEntry } from '@/domain/collections/shardedMap';
import type { RatingChange, RatingOrigin } from '@/domain/ratings/rating';
import { selectShownRating } from '../ratings/selectors';
import type { RootState } from '../types';
import type { StarsEntry } from './slice';

const USER_ORIGINS: RatingOrigin[] = ['phone', 'widget', 'watch'];

/** A rated track without a record has lost it to a corrupt row, and counts as never seen. */
export function selectLastLibraryStars(state: RootState, ratingKey: string): number | undefined {
    const stars = getEntry(state.libraryStars, ratingKey);
    return stars && !selectShownRating(state, ratingKey) ? undefined : stars;
}

function selectWritesToLibrary(state: RootState): boolean {
    return state.library.hasRatings && state.settings.writeToLibrary;
}

/** Returns the stars among `changes` that "Write ratings to library" covers: the user's own changes. */
export function selectStarsToWrite(
    state: RootState,
    changes: RatingChange[],
    origin: RatingOrigin,
): StarsEntry[] {
    if (!selectWritesToLibrary(state) || !USER_ORIGINS.includes(origin)) {
        return [];
    }
    return changes
        .filter(({ previous, current }) => previous.stars !== current.stars)
        .map(({ rating, current }) => [rating.trackId, current.stars]);
}

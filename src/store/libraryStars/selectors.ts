import { getEntry } from '@/domain/collections/shardedMap';
import type { RatingChange, RatingOrigin } from '@/domain/ratings/rating';
import type { RootState } from '../types';
import type { StarsEntry } from './slice';

const USER_ORIGINS: RatingOrigin[] = ['phone', 'widget', 'watch'];

export function selectLastLibraryStars(state: RootState, ratingKey: string): number | undefined {
    return getEntry(state.libraryStars, ratingKey);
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

import type { TrackLookup } from '@/domain/browse/trackLookup';
import { UNRATED } from '@/domain/ratings/rating';
import { createSingleEntrySelector } from '../createSingleEntrySelector';
import { selectPlayStats } from '../playStats/selectors';
import { selectShownRating, type RatingState } from '../ratings/selectors';
import type { RootState } from '../types';

export type LookupState = RatingState & Pick<RootState, 'playStats'>;

export const selectLookupState = createSingleEntrySelector(
    [
        (state: RootState) => state.ratings,
        (state: RootState) => state.ratingLinks,
        (state: RootState) => state.playStats,
    ],
    (ratings, ratingLinks, playStats): LookupState => ({ ratings, ratingLinks, playStats }),
);

export function createTrackLookup(state: LookupState): TrackLookup {
    return {
        getRating: (track) => selectShownRating(state, track.ratingKey) ?? UNRATED,
        getPlayStats: (track) => selectPlayStats(state, track),
    };
}

export const selectTrackLookup = createSingleEntrySelector([selectLookupState], createTrackLookup);

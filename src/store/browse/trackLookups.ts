import type { TrackLookup } from '@/domain/browse/trackLookup';
import { listEntries, listValues } from '@/domain/collections/shardedMap';
import { UNRATED, type Rating } from '@/domain/ratings/rating';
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

/** Returns a lookup that costs nothing to create, for reading a few tracks. */
export function createTrackLookup(state: LookupState): TrackLookup {
    return {
        getRating: (track) => selectShownRating(state, track.ratingKey) ?? UNRATED,
        getPlayStats: (track) => selectPlayStats(state, track),
    };
}

function mapShownRatings(state: RatingState): Map<string, Rating | undefined> {
    const ratingsByKey = new Map<string, Rating | undefined>();
    listValues(state.ratings).forEach((rating) => ratingsByKey.set(rating.trackId, rating));
    state.ratingLinks.forEach((_linkedKeys, key) => ratingsByKey.set(key, selectShownRating(state, key)));
    return ratingsByKey;
}

/** A lookup for reading the whole library. Its first use flattens the shards, which saves a hash per track. */
export const selectBulkTrackLookup = createSingleEntrySelector([selectLookupState], (state): TrackLookup => {
    let ratingsByKey: Map<string, Rating | undefined> | undefined;
    let playedTrackIds: Set<string> | undefined;
    return {
        getRating(track) {
            ratingsByKey ??= mapShownRatings(state);
            return ratingsByKey.get(track.ratingKey) ?? UNRATED;
        },
        getPlayStats(track) {
            playedTrackIds ??= new Set(listEntries(state.playStats).map(([trackId]) => trackId));
            return playedTrackIds.has(track.id) ? selectPlayStats(state, track) : track.libraryPlayStats;
        },
    };
});

import type { Track } from '../tracks/track';
import type { TrackLookup } from './trackLookup';

export type DescendingSort = 'rating' | 'added' | 'lastPlayed' | 'playCount';

/** Returns the function that reads the number by which `sort` descends. */
export function createSortValueReader(sort: DescendingSort, lookup: TrackLookup): (track: Track) => number {
    switch (sort) {
        case 'rating':
            return (track) => lookup.getRating(track).stars;
        case 'added':
            return (track) => track.addedAt;
        case 'lastPlayed':
            return (track) => lookup.getPlayStats(track).lastPlayedAt ?? 0;
        case 'playCount':
            return (track) => lookup.getPlayStats(track).playCount;
    }
}

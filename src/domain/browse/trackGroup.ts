import type { Searchable } from '../search/search';
import type { Track } from '../tracks/track';
import type { Titled } from './titleOrder';

/** An album or an artist. It has at least one track. */
export interface TrackGroup extends Titled, Searchable {
    tracks: readonly Track[];
}

/** Bounds the search for artwork in a long list that has none. */
const MAX_COVER_CANDIDATES = 100;

/** Returns the track whose artwork represents `tracks`. */
export function findCoverTrack(tracks: readonly Track[]): Track | undefined {
    return tracks.slice(0, MAX_COVER_CANDIDATES).find((track) => track.artworkId !== null) ?? tracks[0];
}

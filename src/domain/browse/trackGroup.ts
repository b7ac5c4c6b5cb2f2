import { groupItems } from '../collections/arrays';
import type { Searchable } from '../search/scanItems';
import type { Track } from '../tracks/track';
import type { Titled } from './titleOrder';

/** An album or an artist. It has at least one track. */
export interface TrackGroup extends Titled, Searchable {
    tracks: readonly Track[];
}

/** Bounds the search for artwork in a long list that has none. */
const MAX_COVER_CANDIDATES = 100;

/** Lists one track with artwork for each of the first albums among `tracks`. */
export function listAlbumCovers(tracks: readonly Track[]): Track[] {
    const candidates = tracks.slice(0, MAX_COVER_CANDIDATES).filter((track) => track.artworkId !== null);
    return Array.from(groupItems(candidates, (track) => track.foldedAlbum).values()).flatMap((albumTracks) =>
        albumTracks.slice(0, 1),
    );
}

/** Returns the track whose artwork represents `tracks`. */
export function findCoverTrack(tracks: readonly Track[]): Track | undefined {
    return listAlbumCovers(tracks)[0] ?? tracks[0];
}

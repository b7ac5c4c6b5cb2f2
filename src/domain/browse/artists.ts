import type { Track } from '../tracks/track';
import type { TrackGroup } from './trackGroup';

/** Its `tracks` are sorted by album. */
export interface Artist extends TrackGroup {
    name: string | null;
}

const LEADING_ARTICLE = 'the ';

export function getArtistId(track: Track): string {
    return track.foldedArtist;
}

/** "The Paper Kilns" sorts under P. */
export function getArtistSortKey(foldedArtist: string): string {
    return foldedArtist.startsWith(LEADING_ARTICLE)
        ? foldedArtist.slice(LEADING_ARTICLE.length)
        : foldedArtist;
}

export function createArtist(id: string, tracks: readonly Track[]): Artist {
    return { id, tracks, name: tracks[0]?.artist ?? null, foldedTitle: getArtistSortKey(id), searchText: id };
}

import { foldText } from '../text/foldText';
import type { Track } from '../tracks/track';
import { getArtistSortKey } from './artists';
import { compareTitles } from './titleOrder';
import type { TrackGroup } from './trackGroup';

/** Its `tracks` are sorted by disc, then by track number. */
export interface Album extends TrackGroup {
    title: string | null;
    artist: string | null;
    artistSortKey: string;
    year: number | null;
    /** When its newest track was added. */
    addedAt: number;
}

/** Sorts a track without a number after the numbered ones. */
const MISSING_TRACK_NUMBER = Number.MAX_SAFE_INTEGER;

function getFoldedAlbumArtist({ albumArtist, artist, foldedArtist }: Track): string {
    return albumArtist === null || albumArtist === artist ? foldedArtist : foldText(albumArtist);
}

/** Tracks share an album if their album artist, or else their artist, and their album title are equal. */
export function getAlbumId(track: Track): string {
    return `${getFoldedAlbumArtist(track)}\n${track.foldedAlbum}`;
}

export function getDiscNumber(track: Track): number {
    return track.discNumber ?? 1;
}

function compareAlbumTracks(left: Track, right: Track): number {
    return (
        getDiscNumber(left) - getDiscNumber(right) ||
        (left.trackNumber ?? MISSING_TRACK_NUMBER) - (right.trackNumber ?? MISSING_TRACK_NUMBER) ||
        compareTitles(left, right)
    );
}

/** `albumTracks` must not be empty. */
export function createAlbum(id: string, albumTracks: readonly Track[]): Album {
    const tracks = albumTracks.slice().sort(compareAlbumTracks);
    const firstTrack = tracks[0] as Track;
    const foldedArtist = getFoldedAlbumArtist(firstTrack);
    return {
        id,
        tracks,
        title: firstTrack.album,
        artist: firstTrack.albumArtist ?? firstTrack.artist,
        year: firstTrack.year,
        addedAt: tracks.reduce((latest, track) => Math.max(latest, track.addedAt), 0),
        foldedTitle: firstTrack.foldedAlbum,
        artistSortKey: getArtistSortKey(foldedArtist),
        searchText: `${firstTrack.foldedAlbum} ${foldedArtist}`,
    };
}

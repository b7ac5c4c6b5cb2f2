import { hasSameItems } from '@/domain/collections/arrays';
import { createTrack, type Track, type TrackFields } from '@/domain/tracks/track';
import type { LibraryPlaylist, MusicLibrary } from '@/services/musicLibrary/MusicLibrary';
import type { LibraryContent, ScanProgress } from './slice';

export interface LibraryScan {
    content: LibraryContent;
    /** The library's non-zero ratings, by rating key. */
    starsByKey: Map<string, number>;
}

const COMPARED_FIELDS = [
    'title',
    'artist',
    'album',
    'catalogId',
    'format',
    'fileUri',
    'artworkId',
    'albumArtist',
    'genre',
    'year',
    'discNumber',
    'trackNumber',
    'addedAt',
] satisfies (keyof TrackFields)[];

function isSameTrack(left: TrackFields, right: TrackFields): boolean {
    return (
        COMPARED_FIELDS.every((field) => left[field] === right[field]) &&
        // A MIDI track keeps the duration that rendering has measured.
        (left.durationMs === right.durationMs || left.source === 'midi') &&
        left.libraryPlayStats.playCount === right.libraryPlayStats.playCount &&
        left.libraryPlayStats.lastPlayedAt === right.libraryPlayStats.lastPlayedAt
    );
}

function isSamePlaylist(left: LibraryPlaylist, right: LibraryPlaylist): boolean {
    return left.id === right.id && left.name === right.name && hasSameItems(left.trackIds, right.trackIds);
}

async function readPlaylists(
    musicLibrary: MusicLibrary,
    previousPlaylists: LibraryPlaylist[],
): Promise<LibraryPlaylist[]> {
    const playlists = (await musicLibrary.readPlaylists()).map(
        (playlist) => previousPlaylists.find((previous) => isSamePlaylist(previous, playlist)) ?? playlist,
    );
    return hasSameItems(playlists, previousPlaylists) ? previousPlaylists : playlists;
}

/**
 * Reads the whole library. Whatever equals its counterpart in `previous` keeps that reference, so a rescan
 * that finds no change recomputes no selector and renders no list.
 */
export async function readLibrary(
    musicLibrary: MusicLibrary,
    previous: LibraryContent,
    onProgress: (progress: ScanProgress) => void,
): Promise<LibraryScan> {
    const tracks: Track[] = [];
    const tracksById = new Map<string, Track>();
    const starsByKey = new Map<string, number>();

    await musicLibrary.readSongs((songs, totalCount) => {
        for (const song of songs) {
            const previousTrack = previous.tracksById.get(song.id);
            const track =
                previousTrack && isSameTrack(previousTrack, song) ? previousTrack : createTrack(song);
            tracks.push(track);
            tracksById.set(track.id, track);
            if (song.stars > 0) {
                starsByKey.set(track.ratingKey, song.stars);
            }
        }
        onProgress({ readCount: tracks.length, totalCount });
    });
    const playlists = await readPlaylists(musicLibrary, previous.playlists);

    const content = hasSameItems(tracks, previous.tracks)
        ? { tracks: previous.tracks, tracksById: previous.tracksById, playlists }
        : { tracks, tracksById, playlists };
    return { content, starsByKey };
}

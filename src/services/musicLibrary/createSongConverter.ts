import { hashText } from '@/domain/text/hashText';
import { NEVER_PLAYED, type PlayStats } from '@/domain/tracks/playStats';
import {
    computeFileKey,
    LIBRARY_ID_PREFIX,
    type TrackFormat,
    type TrackIdentity,
} from '@/domain/tracks/track';
import { t } from '@/i18n';
import type { NativeSong } from '@/specs/NativeMusicLibrary';
import type { LibrarySong } from './MusicLibrary';

type SongIdentity = Pick<LibrarySong, keyof TrackIdentity>;

const ANDROID_UNKNOWN_TEXT = '<unknown>';
const ANDROID_DISC_MULTIPLIER = 1000;
const IOS_NO_CATALOG_ID = '0';

const FORMATS_BY_EXTENSION = new Map<string, TrackFormat>([
    ['aac', 'aac'],
    ['flac', 'flac'],
    ['m4a', 'm4a'],
    ['mid', 'mid'],
    ['midi', 'mid'],
    ['mp3', 'mp3'],
    ['wav', 'wav'],
]);

function convertText(text: string | undefined): string | null {
    return text && text !== ANDROID_UNKNOWN_TEXT ? text : null;
}

function convertIdentity({ title, artist, album, durationMs, catalogId }: NativeSong): SongIdentity {
    return {
        title: convertText(title) ?? t('library.untitledSong'),
        artist: convertText(artist),
        album: convertText(album),
        durationMs,
        catalogId: catalogId && catalogId !== IOS_NO_CATALOG_ID ? catalogId : null,
    };
}

/** Android has no `discNumber`, and stores the disc in the thousands of `trackNumber`. */
function splitTrackNumber({ discNumber, trackNumber }: NativeSong): {
    discNumber: number;
    trackNumber: number;
} {
    if (discNumber !== undefined) {
        return { discNumber, trackNumber };
    }
    return {
        discNumber: Math.floor(trackNumber / ANDROID_DISC_MULTIPLIER),
        trackNumber: trackNumber % ANDROID_DISC_MULTIPLIER,
    };
}

function convertPlayStats({ playCount = 0, lastPlayedAt }: NativeSong): PlayStats {
    return playCount || lastPlayedAt ? { playCount, lastPlayedAt: lastPlayedAt ?? null } : NEVER_PLAYED;
}

/** Returns the function that converts the songs of one scan, which must be passed in query order. */
export function createSongConverter(): (song: NativeSong) => LibrarySong {
    const occurrenceCounts = new Map<string, number>();

    /**
     * Android's media ids change with a rescan, so its track ids derive from the file key and the album.
     * Copies of one song are numbered in the order of their file paths.
     */
    function deriveId({ title, artist, album, durationMs }: SongIdentity): string {
        const fileKey = computeFileKey(title, artist, durationMs);
        const digest = `${hashText(fileKey).toString(36)}-${hashText(album ?? '').toString(36)}`;
        const occurrenceCount = (occurrenceCounts.get(digest) ?? 0) + 1;
        occurrenceCounts.set(digest, occurrenceCount);
        return `${digest}-${occurrenceCount}`;
    }

    return (song) => {
        const identity = convertIdentity(song);
        const { discNumber, trackNumber } = splitTrackNumber(song);
        const format = FORMATS_BY_EXTENSION.get(song.fileExtension?.toLowerCase() ?? '') ?? null;
        return {
            id: LIBRARY_ID_PREFIX + (song.persistentId ?? deriveId(identity)),
            source: format === 'mid' ? 'midi' : 'library',
            format,
            libraryPersistentId: song.persistentId ?? null,
            fileUri: song.url ?? null,
            artworkId: song.artworkId ?? null,
            albumArtist: convertText(song.albumArtist),
            genre: convertText(song.genre),
            year: song.year || null,
            discNumber: discNumber || null,
            trackNumber: trackNumber || null,
            addedAt: song.addedAt,
            libraryPlayStats: convertPlayStats(song),
            stars: song.stars ?? 0,
            ...identity,
        };
    };
}

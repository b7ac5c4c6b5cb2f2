import type { NativeSong } from '@/specs/NativeMusicLibrary';

export interface FakeSong {
    title: string;
    artist?: string | null;
    album?: string | null;
    albumArtist?: string;
    genre?: string;
    year?: number;
    discNumber?: number;
    trackNumber?: number;
    durationMs?: number;
    addedAt?: number;
    fileExtension?: string;
    /** `null` makes it a streaming-catalog track. */
    url?: string | null;
    artworkUrl?: string;
    lyrics?: string;
    /** Android's library has none of the remaining fields. */
    persistentId?: string;
    catalogId?: string;
    stars?: number;
    playCount?: number;
    lastPlayedAt?: number;
}

export interface FakePlaylist {
    name: string;
    songIndexes: number[];
}

const DEFAULT_ARTIST = 'Test Artist';

export function getPersistentId(song: FakeSong | undefined, index: number): string {
    return song?.persistentId ?? `A${index.toString(16).toUpperCase().padStart(15, '0')}`;
}

function createNativeSong(song: FakeSong, defaultUrl: string): NativeSong {
    const { artist = DEFAULT_ARTIST, url = defaultUrl } = song;
    return {
        title: song.title,
        artist: artist ?? undefined,
        album: song.album ?? undefined,
        albumArtist: song.albumArtist,
        genre: song.genre,
        year: song.year,
        trackNumber: song.trackNumber ?? 0,
        durationMs: song.durationMs ?? 180_000,
        addedAt: song.addedAt ?? 0,
        fileExtension: song.fileExtension ?? 'm4a',
        url: url ?? undefined,
        artworkId: song.artworkUrl,
    };
}

/** Returns `song` as the MediaPlayer framework reports it. */
export function createIosSong(song: FakeSong, index: number): NativeSong {
    return Object.assign(createNativeSong(song, `ipod-library://item/item.m4a?id=${index}`), {
        persistentId: getPersistentId(song, index),
        catalogId: song.catalogId ?? '0',
        discNumber: song.discNumber ?? 0,
        stars: song.stars ?? 0,
        playCount: song.playCount ?? 0,
        lastPlayedAt: song.lastPlayedAt,
    });
}

/** Returns `song` as MediaStore reports it. */
export function createAndroidSong(song: FakeSong, mediaId: number): NativeSong {
    const nativeSong = createNativeSong(song, `content://media/external/audio/media/${mediaId}`);
    nativeSong.artist ??= '<unknown>';
    nativeSong.trackNumber += 1000 * (song.discNumber ?? 0);
    return nativeSong;
}

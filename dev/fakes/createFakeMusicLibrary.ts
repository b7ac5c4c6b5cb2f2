// SKELETON(library): keep `setSongs`, `setPlaylists`, `setAccess` and `FakeSong`.
import { LIBRARY_ID_PREFIX } from '@/domain/tracks/track';
import type { LibraryAccess, MusicLibrary } from '@/services/musicLibrary/MusicLibrary';
import type { FakeContext } from './FakeContext';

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
    playCount?: number;
    lastPlayedAt?: number;
    persistentId?: string;
    catalogId?: string;
    /** `null` makes it a streaming-catalog track. */
    url?: string | null;
    artworkUrl?: string;
    stars?: number;
    lyrics?: string;
}

export interface FakePlaylist {
    name: string;
    songIndexes: number[];
}

export function createFakeMusicLibrary(_context: FakeContext) {
    let songs: FakeSong[] = [];
    let playlists: FakePlaylist[] = [];
    let access: LibraryAccess = 'granted';
    const getPersistentId = (index: number) =>
        songs[index]?.persistentId ?? `A${index.toString(16).padStart(15, '0')}`;
    const musicLibrary: MusicLibrary = {
        getAccess: async () => access,
        requestAccess: async () => (access = access === 'undetermined' ? 'granted' : access),
        openSettings: async () => undefined,
        getArtworkUrl: async (artworkId) => artworkId,
        readPlaylists: async () =>
            playlists.map(({ name, songIndexes }) => ({
                id: name,
                name,
                trackIds: songIndexes.map((index) => LIBRARY_ID_PREFIX + getPersistentId(index)),
            })),
        readTracks: async () =>
            songs.map((song, index) => ({
                artist: 'Test Artist',
                durationMs: 180_000,
                addedAt: 0,
                ...song,
                id: LIBRARY_ID_PREFIX + getPersistentId(index),
                source: 'library',
                format: 'm4a',
                libraryPersistentId: getPersistentId(index),
                artworkId: song.artworkUrl,
                libraryPlayStats: { playCount: song.playCount ?? 0, lastPlayedAt: song.lastPlayedAt ?? null },
                fileUri: song.url === undefined ? `ipod-library://item/item.m4a?id=${index}` : song.url,
            })),
    };
    return {
        ...musicLibrary,
        setSongs(newSongs: FakeSong[]) {
            songs = newSongs;
        },
        setPlaylists(newPlaylists: FakePlaylist[]) {
            playlists = newPlaylists;
        },
        setAccess(newAccess: LibraryAccess) {
            access = newAccess;
        },
    };
}

import type { EventSubscription } from 'react-native';
import type { Emitter } from '@/domain/async/createEmitter';
import { sleep } from '@/domain/async/sleep';
import type { LibraryAccess } from '@/services/musicLibrary/MusicLibrary';
import type { Spec as NativeMusicLibrary, NativeSong } from '@/specs/NativeMusicLibrary';
import type { FakePlatform } from '../FakeContext';
import {
    createAndroidSong,
    createIosSong,
    getPersistentId,
    type FakePlaylist,
    type FakeSong,
} from './fakeSongs';

export interface FakeLibraryModes {
    /** The user's answer to the permission prompt. */
    promptAnswer: 'granted' | 'denied';
    scans: 'normal' | 'slow' | 'unresponsive' | 'failing';
    /** `ignored` reports success and stores nothing, which only a read-back reveals. */
    writes: 'stored' | 'ignored' | 'failing';
    hasSubscription: boolean;
}

/** What the operating system holds. */
export interface FakeLibraryState {
    platform: FakePlatform;
    access: LibraryAccess;
    songs: FakeSong[];
    playlists: FakePlaylist[];
    firstMediaId: number;
    modes: FakeLibraryModes;
}

const SLOW_PAGE_MS = 2000;

export function createPlatformSong(state: FakeLibraryState, song: FakeSong, index: number): NativeSong {
    return state.platform === 'ios'
        ? createIosSong(song, index)
        : createAndroidSong(song, state.firstMediaId + index);
}

function findSong({ songs }: FakeLibraryState, persistentId: string): FakeSong {
    const song = songs.find((candidate, index) => getPersistentId(candidate, index) === persistentId);
    if (!song) {
        throw new Error(`No library item has persistentId ${persistentId}`);
    }
    return song;
}

function checkReadable({ access, modes }: FakeLibraryState): void {
    if (access !== 'granted' || modes.scans === 'failing') {
        throw new Error(`The query failed: access is ${access} and modes.scans is ${modes.scans}`);
    }
}

/** Each page after the first arrives in a later task, as from a native thread. */
async function waitForPage({ scans }: FakeLibraryModes, offset: number): Promise<void> {
    if (scans === 'slow') {
        await sleep(SLOW_PAGE_MS);
    } else if (scans === 'unresponsive') {
        await new Promise(() => undefined);
    } else if (offset > 0) {
        await sleep(0);
    }
}

/** A fake of the native module, which runs beneath the app's own `createMusicLibrary`. */
export function createFakeNativeLibrary(state: FakeLibraryState, changes: Emitter<void>): NativeMusicLibrary {
    let queriedSongs: FakeSong[] = [];
    let isObserving = false;

    return {
        async openSongQuery() {
            checkReadable(state);
            queriedSongs = state.songs;
            return queriedSongs.length;
        },
        async readSongs(offset, count) {
            await waitForPage(state.modes, offset);
            checkReadable(state);
            return queriedSongs
                .slice(offset, offset + count)
                .map((song, index) => createPlatformSong(state, song, offset + index));
        },
        closeSongQuery() {
            queriedSongs = [];
        },
        readPlaylists: async () =>
            (state.platform === 'ios' ? state.playlists : []).map(({ name, songIndexes }) => ({
                persistentId: name,
                name,
                songPersistentIds: songIndexes.map((index) => getPersistentId(state.songs[index], index)),
            })),
        getArtworkUrl: async (artworkId) => artworkId,
        readLyrics: async (persistentId) => findSong(state, persistentId).lyrics ?? null,
        readStars: async (persistentId) => findSong(state, persistentId).stars ?? 0,
        async writeStars(persistentId, stars) {
            const ratedSong = findSong(state, persistentId);
            if (state.modes.writes === 'failing') {
                throw new Error('Setting MPMediaItemPropertyRating raised an exception');
            }
            if (state.modes.writes === 'stored') {
                state.songs = state.songs.map((song) => (song === ratedSong ? { ...song, stars } : song));
                changes.emit();
            }
        },
        startObservingChanges() {
            isObserving = true;
        },
        onLibraryChange: (listener) =>
            ({ remove: changes.subscribe(() => isObserving && listener()) }) as EventSubscription,
    };
}

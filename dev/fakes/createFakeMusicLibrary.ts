import { createEmitter } from '@/domain/async/createEmitter';
import { parseLrc } from '@/domain/lyrics/parseLrc';
import { createMusicLibrary } from '@/services/musicLibrary/createMusicLibrary';
import type { LibraryAccess, LibraryPermission } from '@/services/musicLibrary/MusicLibrary';
import type { FakeContext } from './FakeContext';
import {
    createFakeNativeLibrary,
    createPlatformSong,
    type FakeLibraryState,
} from './musicLibrary/createFakeNativeLibrary';
import type { FakePlaylist, FakeSong } from './musicLibrary/fakeSongs';

export type { FakePlaylist, FakeSong };

function createFakePermission(state: FakeLibraryState): LibraryPermission {
    return {
        getAccess: async () => state.access,
        async requestAccess() {
            if (state.access === 'undetermined') {
                state.access = state.modes.promptAnswer;
            }
            return state.access;
        },
        openSettings: async () => undefined,
    };
}

/** The real music library service on a fake native module. Changing its content notifies a running app. */
export function createFakeMusicLibrary({ platform }: Pick<FakeContext, 'platform'>) {
    const changes = createEmitter();
    const state: FakeLibraryState = {
        platform,
        access: 'granted',
        songs: [],
        playlists: [],
        firstMediaId: 1,
        modes: { promptAnswer: 'granted', scans: 'normal', writes: 'stored', hasSubscription: true },
    };
    const musicLibrary = createMusicLibrary(createFakeNativeLibrary(state, changes), {
        permission: createFakePermission(state),
        hasRatings: platform === 'ios',
        canPlayCatalog: async () => platform === 'ios' && state.modes.hasSubscription,
        async readFileLyrics(url) {
            const lyrics = state.songs.find(
                (song, index) => createPlatformSong(state, song, index).url === url,
            )?.lyrics;
            return lyrics ? parseLrc(lyrics) : null;
        },
    });

    function changeContent(content: Partial<FakeLibraryState>): void {
        Object.assign(state, content);
        changes.emit();
    }

    return {
        ...musicLibrary,
        modes: state.modes,
        getSongs: () => state.songs,
        setSongs: (songs: FakeSong[]) => changeContent({ songs }),
        /** Android's library has no playlists, and ignores these. */
        setPlaylists: (playlists: FakePlaylist[]) => changeContent({ playlists }),
        /** Gives every song a new media id, as Android does when it rebuilds its index. */
        reassignMediaIds: () => changeContent({ firstMediaId: state.firstMediaId + state.songs.length }),
        setAccess(access: LibraryAccess) {
            state.access = access;
        },
    };
}

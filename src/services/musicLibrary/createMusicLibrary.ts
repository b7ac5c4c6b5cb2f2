import { createTaskStack } from '@/domain/async/createTaskStack';
import type { ParsedLyrics } from '@/domain/lyrics/lyrics';
import { parseLrc } from '@/domain/lyrics/parseLrc';
import { LIBRARY_ID_PREFIX, type Track } from '@/domain/tracks/track';
import type { NativePlaylist, Spec as NativeMusicLibrary } from '@/specs/NativeMusicLibrary';
import { createSongConverter } from './createSongConverter';
import type { LibraryPermission, LibraryPlaylist, MusicLibrary } from './MusicLibrary';

/** Small enough that converting one page delays no tap. */
const PAGE_SIZE = 500;
const MAX_ARTWORK_REQUEST_COUNT = 4;

export interface MusicLibraryOptions extends Pick<MusicLibrary, 'hasRatings' | 'canPlayCatalog'> {
    permission: LibraryPermission;
    /** Reads lyrics from the tags of the file at `url`, for a library that does not store them. */
    readFileLyrics(url: string): Promise<ParsedLyrics | null>;
}

function convertPlaylist({ persistentId, name, songPersistentIds }: NativePlaylist): LibraryPlaylist {
    return { id: persistentId, name, trackIds: songPersistentIds.map((id) => LIBRARY_ID_PREFIX + id) };
}

/** Builds the service on the native module, or on a fake of it. */
export function createMusicLibrary(
    nativeLibrary: NativeMusicLibrary,
    { permission, hasRatings, canPlayCatalog, readFileLyrics }: MusicLibraryOptions,
): MusicLibrary {
    // Fast scrolling requests hundreds of covers, and neither playback nor the visible rows may wait for them.
    const pushArtworkRequest = createTaskStack(MAX_ARTWORK_REQUEST_COUNT);

    const readSongs: MusicLibrary['readSongs'] = async (onPage) => {
        nativeLibrary.startObservingChanges();
        const convertSong = createSongConverter();
        const totalCount = await nativeLibrary.openSongQuery();
        try {
            for (let offset = 0; offset < totalCount; offset += PAGE_SIZE) {
                const page = await nativeLibrary.readSongs(offset, PAGE_SIZE);
                if (page.length < Math.min(PAGE_SIZE, totalCount - offset)) {
                    throw new Error(
                        `The page at offset ${offset} of totalCount ${totalCount} has only ${page.length} songs`,
                    );
                }
                onPage(page.map(convertSong), totalCount);
            }
        } finally {
            nativeLibrary.closeSongQuery();
        }
    };

    async function readLyrics({ libraryPersistentId, source, fileUri }: Track): Promise<ParsedLyrics | null> {
        if (libraryPersistentId !== null) {
            const text = await nativeLibrary.readLyrics(libraryPersistentId);
            return text?.trim() ? parseLrc(text) : null;
        }
        return source === 'library' && fileUri !== null ? readFileLyrics(fileUri) : null;
    }

    async function writeStars(persistentId: string, stars: number): Promise<void> {
        await nativeLibrary.writeStars(persistentId, stars);
        const storedStars = await nativeLibrary.readStars(persistentId);
        if (storedStars !== stars) {
            throw new Error(`Wrote stars ${stars} to persistentId ${persistentId}, but read ${storedStars}`);
        }
    }

    return {
        ...permission,
        hasRatings,
        canPlayCatalog,
        readSongs,
        readLyrics,
        writeStars,
        readPlaylists: async () => (await nativeLibrary.readPlaylists()).map(convertPlaylist),
        // iOS resolves a nil result as `undefined`.
        getArtworkUrl: async (artworkId, pixelSize) =>
            (await pushArtworkRequest(() => nativeLibrary.getArtworkUrl(artworkId, pixelSize))) ?? null,
        subscribeToChanges(listener) {
            const subscription = nativeLibrary.onLibraryChange(listener);
            return () => subscription.remove();
        },
    };
}

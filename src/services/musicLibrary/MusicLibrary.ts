import type { Subscribe } from '@/domain/async/createEmitter';
import type { ParsedLyrics } from '@/domain/lyrics/lyrics';
import type { Track, TrackFields } from '@/domain/tracks/track';

export type LibraryAccess = 'undetermined' | 'granted' | 'denied';

export interface LibrarySong extends TrackFields {
    /** The library's own rating. 0 is unrated. */
    stars: number;
}

export interface LibraryPlaylist {
    id: string;
    name: string;
    trackIds: string[];
}

export interface LibraryPermission {
    getAccess(): Promise<LibraryAccess>;
    /** Shows the system's prompt, unless the user has answered it for good. */
    requestAccess(): Promise<LibraryAccess>;
    openSettings(): Promise<void>;
}

/** The device's music library. Its own methods need granted access. */
export interface MusicLibrary extends LibraryPermission {
    /** Whether the library stores ratings. Android's does not. */
    hasRatings: boolean;
    /** Passes all songs to `onPage`, a page at a time. Calls must not overlap. */
    readSongs(onPage: (songs: LibrarySong[], totalCount: number) => void): Promise<void>;
    readPlaylists(): Promise<LibraryPlaylist[]>;
    /** Resolves with the URL of an image that is about `pixelSize` wide. */
    getArtworkUrl(artworkId: string, pixelSize: number): Promise<string | null>;
    /** Resolves with the embedded lyrics of a library track. */
    readLyrics(track: Track): Promise<ParsedLyrics | null>;
    /** Rejects unless the library reports `stars` afterwards. */
    writeStars(persistentId: string, stars: number): Promise<void>;
    /** Tells whether the user's subscription plays streaming-catalog tracks. */
    canPlayCatalog(): Promise<boolean>;
    /** Reports changes from the first `readSongs` on. One change can cause many events. */
    subscribeToChanges: Subscribe;
}

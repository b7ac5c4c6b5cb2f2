import type { TrackInput } from '@/domain/tracks/track';

export type LibraryAccess = 'undetermined' | 'granted' | 'denied';

export interface LibraryPlaylist {
    id: string;
    name: string;
    trackIds: string[];
}

/** The device's music library. */
export interface MusicLibrary {
    getAccess(): Promise<LibraryAccess>;
    requestAccess(): Promise<LibraryAccess>;
    openSettings(): Promise<void>;
    readTracks(): Promise<TrackInput[]>;
    readPlaylists(): Promise<LibraryPlaylist[]>;
    /** Resolves with the URL of an image that is about `pixelSize` wide. */
    getArtworkUrl(artworkId: string, pixelSize: number): Promise<string | null>;
}

import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** One song as the platform stores it. A value that the platform lacks is absent, empty or 0. */
export type NativeSong = {
    /** iOS only: 16 hexadecimal digits. */
    persistentId?: string;
    /** iOS only: the id in the Apple Music catalog, or "0". */
    catalogId?: string;
    /** An `ipod-library:` or `content:` URL. Absent for a protected song, or one that is not downloaded. */
    url?: string;
    fileExtension?: string;
    artworkId?: string;
    title?: string;
    artist?: string;
    album?: string;
    albumArtist?: string;
    genre?: string;
    year?: number;
    /** iOS only: Android stores `1000 * disc + track` in `trackNumber`. */
    discNumber?: number;
    trackNumber: number;
    durationMs: number;
    addedAt: number;
    /** These three exist on iOS only. */
    stars?: number;
    playCount?: number;
    lastPlayedAt?: number;
};

export type NativePlaylist = {
    persistentId: string;
    name: string;
    songPersistentIds: string[];
};

export interface Spec extends TurboModule {
    /** Queries all songs and resolves with their count. On Android they are ordered by file path. */
    openSongQuery(): Promise<number>;
    /** Reads one page of the open query. */
    readSongs(offset: number, count: number): Promise<NativeSong[]>;
    closeSongQuery(): void;
    /** Android has no system playlists. */
    readPlaylists(): Promise<NativePlaylist[]>;
    /** Writes the artwork to the cache directory, and resolves with the file's URL. */
    getArtworkUrl(artworkId: string, pixelSize: number): Promise<string | null>;
    /** These three reject on Android, whose songs have no persistent id. */
    readLyrics(persistentId: string): Promise<string | null>;
    readStars(persistentId: string): Promise<number>;
    writeStars(persistentId: string, stars: number): Promise<void>;
    /** Starts `onLibraryChange` events. Call it only with access; further calls do nothing. */
    startObservingChanges(): void;
    readonly onLibraryChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeMusicLibrary');

import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type CatalogPlayerStatus = {
    /** Identifies the current entry of the player's queue. */
    entryKey: number;
    isPlaying: boolean;
    positionMs: number;
};

/** Plays Apple Music songs. The caller gives each entry a key, because a song can be queued twice. */
export interface Spec extends TurboModule {
    canPlayCatalog(): Promise<boolean>;
    /** Replaces the queue with one song, and plays it. A later `startSong` or `stop` makes it reject. */
    startSong(catalogId: string, entryKey: number, positionMs: number): Promise<void>;
    /**
     * Replaces all other entries with `catalogIds`, whose keys count up from `firstEntryKey`. They end
     * before the first song that the catalog lacks. Does nothing once `currentEntryKey` is not current.
     */
    setUpcomingSongs(currentEntryKey: number, catalogIds: string[], firstEntryKey: number): Promise<void>;
    play(): Promise<void>;
    pause(): Promise<void>;
    seekTo(positionMs: number): Promise<void>;
    stop(): Promise<void>;
    /** Reports a changed status up to 4 times a second, from `startSong` until `stop`. */
    readonly onStatus: CodegenTypes.EventEmitter<CatalogPlayerStatus>;
}

/** iOS only. */
export default TurboModuleRegistry.get<Spec>('NativeCatalogPlayer');

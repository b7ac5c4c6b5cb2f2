import type { Subscribe } from '@/domain/async/createEmitter';
import type { CompanionTrack } from '@/domain/companion/snapshot';
import type { RemoteCommand } from '../player/Player';

export interface WatchStatus {
    isPaired: boolean;
    isAppInstalled: boolean;
    /** The files that the watch last reported to hold. This is how it acknowledges a transfer or a removal. */
    storedTrackIds: string[];
}

export type WatchEvent =
    | { type: 'status'; status: WatchStatus }
    | { type: 'transferProgress'; trackId: string; fraction: number }
    | { type: 'transferFailure'; trackId: string; message: string }
    | { type: 'command'; command: RemoteCommand };

export interface WatchFile {
    track: CompanionTrack;
    /** The audio, in app storage. */
    path: string;
    /** Whether to encode the audio as AAC first. */
    needsConversion: boolean;
}

/** The files on the user's watch, and its transport controls. Its ratings arrive through `Companion`. */
export interface Watch {
    /** Resolves once the system has queued the transfer, which continues while the app is closed. */
    sendFile(file: WatchFile): Promise<void>;
    /** Stops the conversion or the transfer, if there is one. It reports nothing afterwards. */
    cancelTransfer(trackId: string): Promise<void>;
    /** Queues the new title and rating of a file that the watch holds. */
    updateTrack(track: CompanionTrack): Promise<void>;
    /** Queues the removal. */
    removeFile(trackId: string): Promise<void>;
    /** Starts with the status and any unfinished transfers. A device that supports no watch emits nothing. */
    subscribe: Subscribe<WatchEvent>;
}

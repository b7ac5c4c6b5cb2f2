import type { Subscribe } from '@/domain/async/createEmitter';
import type { Snapshot } from '@/domain/companion/snapshot';

/** A file of the rating event queue. Its content is not validated. */
export interface QueuedEvent {
    id: string;
    json: string;
}

/** What the app shares with its widget and its watch app: a snapshot out, and rating events in. */
export interface Companion {
    /** Replaces what the widget and the watch show. */
    publishSnapshot(snapshot: Snapshot, artworkUrl: string | null): Promise<void>;
    /** Resolves with the queued events, in no particular order. They stay queued until they are deleted. */
    readEvents(): Promise<QueuedEvent[]>;
    /** Ignores ids that are not queued. */
    deleteEvents(eventIds: string[]): Promise<void>;
    /** Signals that an event was queued. A suspended app misses the signal. */
    subscribeToEvents: Subscribe;
}

import type { Subscribe } from '@/domain/async/createEmitter';

/** Identifies one entry of the store's queue. */
export interface QueueEntry {
    trackId: string;
    queueIndex: number;
}

export interface PlayerItem extends QueueEntry {
    /** `null` for a streaming-catalog track. */
    url: string | null;
    catalogId: string | null;
    title: string;
    artist: string | null;
    album: string | null;
    artworkUrl: string | null;
    durationMs: number;
}

/** A control of the lock screen, a headset or a car. */
export type RemoteCommand = 'play' | 'pause' | 'next' | 'previous';

export type PlayerEvent =
    /** An item ended, and the first upcoming item began. */
    | { type: 'advanced'; entry: QueueEntry }
    /** An item ended, and there was no upcoming item. */
    | { type: 'ended' }
    | { type: 'failed'; message: string }
    | { type: 'progress'; positionMs: number }
    /** Also reports interruptions: a call, another app, or unplugged headphones. */
    | { type: 'playingChanged'; isPlaying: boolean }
    | { type: 'remoteCommand'; command: RemoteCommand }
    | { type: 'remoteSeek'; positionMs: number };

/** Plays audio. It holds the current item and the next few; the store owns the whole queue. */
export interface Player {
    /** Replaces all items with `item`, and plays it from `positionMs`. */
    startItem(item: PlayerItem, positionMs: number): Promise<void>;
    /** Replaces the items that play by themselves after the current one. */
    setUpcomingItems(items: PlayerItem[]): Promise<void>;
    play(): Promise<void>;
    pause(): Promise<void>;
    seekTo(positionMs: number): Promise<void>;
    /** Stops and removes all items. */
    reset(): Promise<void>;
    subscribe: Subscribe<PlayerEvent>;
}

import type { Subscribe } from '@/domain/async/createEmitter';
import type { Love } from '@/domain/ratings/rating';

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

/** The state of the system's like and dislike controls, where the platform has them. */
export interface FeedbackControls {
    love: Love;
    canDislike: boolean;
}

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
    | { type: 'remoteSeek'; positionMs: number }
    /** The like or the dislike control was pressed. Both toggle. */
    | { type: 'remoteLove'; love: Exclude<Love, 'none'> }
    | { type: 'remoteStars'; stars: number };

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
    setFeedbackControls(controls: FeedbackControls): Promise<void>;
    subscribe: Subscribe<PlayerEvent>;
}

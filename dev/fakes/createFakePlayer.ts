import { createEmitter } from '@/domain/async/createEmitter';
import type { FeedbackControls, Player, PlayerEvent, PlayerItem } from '@/services/player/Player';

const TICK_MS = 500;

export interface FakePlayerState {
    currentItem: PlayerItem | null;
    upcomingItems: PlayerItem[];
    positionMs: number;
    isPlaying: boolean;
}

export interface FakePlayer extends Player {
    state: FakePlayerState;
    feedbackControls: FeedbackControls;
    /** Items with these titles fail shortly after they begin, as a corrupt file does. */
    unplayableTitles: Set<string>;
    /** Pauses as the system does for a phone call. */
    interrupt(): void;
    emit(event: PlayerEvent): void;
}

/** A player without sound, driven by timers. */
export function createFakePlayer(): FakePlayer {
    const { emit, subscribe } = createEmitter<PlayerEvent>();
    const state: FakePlayerState = { currentItem: null, upcomingItems: [], positionMs: 0, isPlaying: false };
    const feedbackControls: FeedbackControls = { love: 'none', canDislike: false };
    const unplayableTitles = new Set<string>();
    let timer: ReturnType<typeof setInterval> | undefined;

    function setPlaying(isPlaying: boolean): void {
        state.isPlaying = isPlaying && state.currentItem !== null;
        clearInterval(timer);
        if (state.isPlaying) {
            timer = setInterval(advancePosition, TICK_MS);
        }
    }

    function finishItem(): void {
        const [nextItem, ...laterItems] = state.upcomingItems;
        if (nextItem) {
            Object.assign(state, { currentItem: nextItem, upcomingItems: laterItems, positionMs: 0 });
            emit({ type: 'advanced', entry: nextItem });
        } else {
            setPlaying(false);
            emit({ type: 'ended' });
        }
    }

    function advancePosition(): void {
        if (!state.currentItem || unplayableTitles.has(state.currentItem.title)) {
            setPlaying(false);
            emit({ type: 'failed', message: 'Source error' });
            return;
        }
        state.positionMs += TICK_MS;
        if (state.positionMs >= state.currentItem.durationMs) {
            finishItem();
        } else {
            emit({ type: 'progress', positionMs: state.positionMs });
        }
    }

    return {
        async startItem(item, positionMs) {
            Object.assign(state, { currentItem: item, upcomingItems: [], positionMs });
            setPlaying(true);
        },
        async setUpcomingItems(items) {
            state.upcomingItems = items;
        },
        play: async () => setPlaying(true),
        pause: async () => setPlaying(false),
        async seekTo(positionMs) {
            state.positionMs = positionMs;
        },
        async reset() {
            Object.assign(state, { currentItem: null, upcomingItems: [], positionMs: 0 });
            setPlaying(false);
        },
        async setFeedbackControls(controls) {
            Object.assign(feedbackControls, controls);
        },
        subscribe,

        state,
        feedbackControls,
        unplayableTitles,
        interrupt() {
            setPlaying(false);
            emit({ type: 'playingChanged', isPlaying: false });
        },
        emit,
    };
}

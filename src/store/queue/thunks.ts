import {
    EMPTY_QUEUE,
    insertIntoQueue,
    moveQueueEntry,
    removeQueueEntry,
    shuffleQueue,
    unshuffleQueue,
    type Queue,
} from '@/domain/queue/queue';
import type { Track } from '@/domain/tracks/track';
import { selectIsPlaying } from '../playback/slice';
import { cueTrack, type CueOptions } from '../playback/thunks';
import type { AppThunk } from '../types';
import { selectCurrentTrack } from './selectors';
import { queueChanged } from './slice';

interface PlayOptions {
    sourceName: string | null;
    /** The default is the first track, or a random one with `shuffle`. */
    startIndex?: number;
    shuffle?: boolean;
}

export function replaceQueue(queue: Queue, options?: CueOptions): AppThunk {
    return (dispatch) => {
        dispatch(queueChanged(queue));
        dispatch(cueTrack(queue.currentIndex, options));
    };
}

/** Replaces the queue with `tracks` and plays. Does nothing if `tracks` is empty. */
export function playTracks(
    tracks: readonly Track[],
    { sourceName, startIndex, shuffle = false }: PlayOptions,
): AppThunk {
    return (dispatch) => {
        if (tracks.length === 0) {
            return;
        }
        const currentIndex = startIndex ?? (shuffle ? Math.floor(Math.random() * tracks.length) : 0);
        const queue = { ...EMPTY_QUEUE, trackIds: tracks.map((track) => track.id), currentIndex, sourceName };
        dispatch(replaceQueue(shuffle ? shuffleQueue(queue) : queue));
    };
}

/** Adds `tracks` to the queue. With no current track they become the queue, paused. */
export function enqueueTracks(tracks: readonly Track[], position: 'next' | 'last'): AppThunk {
    return (dispatch, getState) => {
        const trackIds = tracks.map((track) => track.id);
        if (selectCurrentTrack(getState())) {
            dispatch(queueChanged(insertIntoQueue(getState().queue, trackIds, position)));
        } else {
            dispatch(replaceQueue({ ...EMPTY_QUEUE, trackIds }, { shouldPlay: false }));
        }
    };
}

export function toggleShuffle(): AppThunk {
    return (dispatch, getState) => {
        const { queue } = getState();
        dispatch(queueChanged(queue.isShuffled ? unshuffleQueue(queue) : shuffleQueue(queue)));
    };
}

export function moveQueuedTrack(fromIndex: number, toIndex: number): AppThunk {
    return (dispatch, getState) => {
        const { queue } = getState();
        if (toIndex >= 0 && toIndex < queue.trackIds.length) {
            dispatch(queueChanged(moveQueueEntry(queue, fromIndex, toIndex)));
        }
    };
}

/** Removes one entry. Playback moves to the next track only if that entry was the current one. */
export function removeQueuedTrack(queueIndex: number): AppThunk {
    return (dispatch, getState) => {
        const state = getState();
        const queue = removeQueueEntry(state.queue, queueIndex);
        if (queueIndex !== state.queue.currentIndex) {
            dispatch(queueChanged(queue));
        } else if (queue.currentIndex < queue.trackIds.length) {
            dispatch(replaceQueue(queue, { shouldPlay: selectIsPlaying(state) }));
        } else {
            const repeatsQueue = state.queue.repeatMode === 'all' && queue.trackIds.length > 0;
            const shouldPlay = repeatsQueue && selectIsPlaying(state);
            dispatch(replaceQueue({ ...queue, currentIndex: 0 }, { shouldPlay }));
        }
    };
}

import { replaceQueue } from '../queue/thunks';
import type { AppThunk } from '../types';
import { queueSuspended, suspendedQueueCleared } from './slice';

export function suspendQueue(): AppThunk {
    return (dispatch, getState) => {
        const { positionMs, isPlaying } = getState().playback;
        const { repeatMode, savedPositionMs, libraryTracks, ...queue } = getState().queue;
        if (!queue.playsExcerpts) {
            dispatch(queueSuspended({ ...queue, positionMs, wasPlaying: isPlaying }));
        }
    };
}

/** Returns to the suspended queue, unless something else, such as a schedule, has replaced the excerpts. */
export function restoreSuspendedQueue({ mayResume }: { mayResume: boolean }): AppThunk {
    return (dispatch, getState) => {
        const { positionMs, wasPlaying, ...queue } = getState().suspendedQueue;
        if (getState().queue.playsExcerpts) {
            dispatch(replaceQueue(queue, { positionMs, shouldPlay: mayResume && wasPlaying }));
        }
        dispatch(suspendedQueueCleared());
    };
}

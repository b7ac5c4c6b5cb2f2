import { getFollowingIndex } from '@/domain/queue/queue';
import type { PlayerEvent, QueueEntry } from '@/services/player/Player';
import { queueChanged } from '../queue/slice';
import type { AppThunk } from '../types';
import {
    playerAdvanced,
    playingReported,
    progressReported,
    selectIsTrackLoaded,
    stopAfterTrackChanged,
} from './slice';
import { cueTrack, runRemoteCommand, seekTo, skipToNext, skipUnplayableTrack } from './thunks';

function handleTrackEnd(): AppThunk {
    return (dispatch, getState) => {
        const { queue, playback } = getState();
        const followingIndex = getFollowingIndex(queue, queue.currentIndex, queue.repeatMode);
        if (queue.playsExcerpts) {
            dispatch(cueTrack(queue.currentIndex, { shouldPlay: false }));
        } else if (playback.stopsAfterTrack || followingIndex === null) {
            dispatch(skipToNext({ shouldPlay: false }));
            dispatch(stopAfterTrackChanged(false));
        } else {
            dispatch(cueTrack(followingIndex));
        }
    };
}

function handleAdvance({ trackId, queueIndex }: QueueEntry): AppThunk {
    return (dispatch, getState) => {
        const { queue, playback } = getState();
        // The player can move on just before it receives an edited queue.
        if (queue.trackIds[queueIndex] !== trackId || playback.stopsAfterTrack) {
            dispatch(handleTrackEnd());
            return;
        }
        dispatch(queueChanged({ currentIndex: queueIndex }));
        dispatch(playerAdvanced());
    };
}

/** Handles what the player reports about its item. While another track loads, such events are stale. */
function handleItemEvent(event: PlayerEvent): AppThunk {
    return (dispatch, getState) => {
        if (!selectIsTrackLoaded(getState())) {
            return;
        }
        if (event.type === 'progress') {
            dispatch(progressReported(event.positionMs));
        } else if (event.type === 'playingChanged') {
            dispatch(playingReported(event.isPlaying));
        } else if (event.type === 'advanced') {
            dispatch(handleAdvance(event.entry));
        } else if (event.type === 'ended') {
            dispatch(handleTrackEnd());
        }
    };
}

export function handlePlayerEvent(event: PlayerEvent): AppThunk {
    return (dispatch, getState, { logger }) => {
        switch (event.type) {
            case 'remoteCommand':
                return dispatch(runRemoteCommand(event.command));
            case 'remoteSeek':
                return dispatch(seekTo(event.positionMs));
            case 'failed':
                logger.warn('The player reported an error', event.message);
                if (getState().playback.loadStatus !== 'unloaded') {
                    dispatch(skipUnplayableTrack());
                }
                return;
            default:
                return dispatch(handleItemEvent(event));
        }
    };
}

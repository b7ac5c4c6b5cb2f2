import { t } from '@/i18n';
import type { RemoteCommand } from '@/services/player/Player';
import { selectIsLibrarySettled } from '../library/selectors';
import { noticeShown } from '../notice/slice';
import { selectCurrentTrack, selectNextPlayableIndex, selectPreviousPlayableIndex } from '../queue/selectors';
import { queueChanged } from '../queue/slice';
import type { AppThunk, RootState } from '../types';
import { playingChanged, seeked, selectIsPlaying, selectPositionMs, trackCued, trackFailed } from './slice';

/** After this position, Previous restarts the track instead of going back. */
const RESTART_THRESHOLD_MS = 3000;
const MAX_CONSECUTIVE_FAILURES = 25;

export interface CueOptions {
    /** The default is true. */
    shouldPlay?: boolean;
    /** The default is the start of the track, or of its excerpt. */
    positionMs?: number;
}

function selectStartPositionMs(state: RootState): number {
    return state.queue.playsExcerpts ? Math.round((selectCurrentTrack(state)?.durationMs ?? 0) / 3) : 0;
}

/** Makes the entry at `queueIndex` the current track. */
export function cueTrack(queueIndex: number, { shouldPlay = true, positionMs }: CueOptions = {}): AppThunk {
    return (dispatch, getState) => {
        dispatch(queueChanged({ currentIndex: queueIndex }));
        dispatch(trackCued({ positionMs: positionMs ?? selectStartPositionMs(getState()), shouldPlay }));
    };
}

export function resumePlayback(): AppThunk {
    return (dispatch, getState) => {
        const state = getState();
        if (state.playback.loadStatus !== 'unloaded') {
            dispatch(playingChanged(true));
        } else if (selectCurrentTrack(state)) {
            dispatch(trackCued({ positionMs: selectPositionMs(state), shouldPlay: true }));
        }
    };
}

export function pausePlayback(): AppThunk {
    return (dispatch, getState) => {
        const { loadStatus, positionMs } = getState().playback;
        dispatch(
            loadStatus === 'loading' ? trackCued({ positionMs, shouldPlay: false }) : playingChanged(false),
        );
    };
}

export function togglePlayback(): AppThunk {
    return (dispatch, getState) => dispatch(selectIsPlaying(getState()) ? pausePlayback() : resumePlayback());
}

export function seekTo(requestedMs: number): AppThunk {
    return (dispatch, getState) => {
        const durationMs = selectCurrentTrack(getState())?.durationMs ?? 0;
        dispatch(seeked(Math.round(Math.max(0, Math.min(requestedMs, durationMs)))));
    };
}

export function seekBy(offsetMs: number): AppThunk {
    return (dispatch, getState) => dispatch(seekTo(selectPositionMs(getState()) + offsetMs));
}

/** Until the first scan ends, only the next few library tracks of the queue are known. */
function selectIsNextTrackUnscanned(state: RootState): boolean {
    return !selectIsLibrarySettled(state) && state.queue.currentIndex + 1 < state.queue.trackIds.length;
}

/** Moves to the next playable track. After the last, a queue without excerpts stops at its first track. */
export function skipToNext(options?: CueOptions): AppThunk {
    return (dispatch, getState) => {
        const nextIndex = selectNextPlayableIndex(getState());
        if (nextIndex !== null) {
            dispatch(cueTrack(nextIndex, options));
        } else if (!getState().queue.playsExcerpts && !selectIsNextTrackUnscanned(getState())) {
            dispatch(cueTrack(0, { shouldPlay: false }));
        }
    };
}

export function skipToPrevious(): AppThunk {
    return (dispatch, getState) => {
        const previousIndex = selectPreviousPlayableIndex(getState());
        const shouldRestart = previousIndex === null || selectPositionMs(getState()) > RESTART_THRESHOLD_MS;
        dispatch(shouldRestart ? seekTo(0) : cueTrack(previousIndex));
    };
}

/** Skips the current track with a notice, or stops if nothing else in the queue plays. */
export function skipUnplayableTrack(): AppThunk {
    return (dispatch, getState) => {
        dispatch(trackFailed());
        const state = getState();
        const title = selectCurrentTrack(state)?.title ?? t('player.missingTrack');
        const nextIndex = selectNextPlayableIndex(state);
        const maxFailureCount = Math.min(state.queue.trackIds.length, MAX_CONSECUTIVE_FAILURES);
        if (nextIndex === null || state.playback.failureCount >= maxFailureCount) {
            dispatch(noticeShown(t('player.unplayable', { title })));
            dispatch(cueTrack(state.queue.currentIndex, { shouldPlay: false }));
        } else {
            dispatch(noticeShown(t('player.skipped', { title })));
            dispatch(cueTrack(nextIndex));
        }
    };
}

const REMOTE_COMMAND_THUNKS: Record<RemoteCommand, () => AppThunk> = {
    play: resumePlayback,
    pause: pausePlayback,
    next: skipToNext,
    previous: skipToPrevious,
};

export function runRemoteCommand(command: RemoteCommand): AppThunk {
    return REMOTE_COMMAND_THUNKS[command]();
}

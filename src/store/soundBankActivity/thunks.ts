import type { SoundBank } from '@/domain/midi/soundBank';
import { selectIsPlaying, selectPositionMs, trackCued } from '../playback/slice';
import type { AppThunk } from '../types';
import { bankPreviewStarted, selectBankPreview } from './slice';

/** Plays a short phrase with `bank`. The current track leaves the player meanwhile, and keeps its position. */
export function startBankPreview(bank: SoundBank): AppThunk {
    return (dispatch, getState) => {
        const state = getState();
        const resumesPlayback = selectBankPreview(state)?.resumesPlayback ?? selectIsPlaying(state);
        dispatch(trackCued({ positionMs: selectPositionMs(state), shouldPlay: false }));
        dispatch(bankPreviewStarted({ bank, resumesPlayback }));
    };
}

/** Ends any preview. With `mayResume`, a track that the preview interrupted plays on. */
export function stopBankPreview({ mayResume = true } = {}): AppThunk {
    return (dispatch, getState) => {
        const preview = selectBankPreview(getState());
        if (preview) {
            const shouldPlay = mayResume && preview.resumesPlayback;
            dispatch(trackCued({ positionMs: selectPositionMs(getState()), shouldPlay }));
        }
    };
}

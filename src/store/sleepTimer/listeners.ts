import { selectIsPlaying } from '../playback/slice';
import { pausePlayback } from '../playback/thunks';
import type { StartListening } from '../types';
import { countdownChanged } from './slice';

/** One long timeout would stall while the phone sleeps, so the clock is read at this interval. */
const POLL_INTERVAL_MS = 1000;

export function addSleepTimerListeners(startListening: StartListening): void {
    startListening({
        actionCreator: countdownChanged,
        effect: async ({ payload: countdown }, { cancelActiveListeners, delay, dispatch, getState }) => {
            cancelActiveListeners();
            if (!countdown) {
                return;
            }
            // Play on the lock screen can wake a suspended app after `endsAt`, and must not be undone.
            let wasPlayingBeforeDeadline = false;
            while (Date.now() < countdown.endsAt) {
                wasPlayingBeforeDeadline = selectIsPlaying(getState());
                await delay(POLL_INTERVAL_MS);
            }
            dispatch(countdownChanged(null));
            if (wasPlayingBeforeDeadline) {
                dispatch(pausePlayback());
            }
        },
    });
}

import { selectPositionMs } from '../playback/slice';
import { selectCurrentTrack } from '../queue/selectors';
import type { RootState } from '../types';

/** A number is a duration in minutes. */
export type SleepTimerSetting = number | 'endOfTrack' | 'off';

export function selectSleepTimerSetting({ sleepTimer, playback }: RootState): SleepTimerSetting {
    return sleepTimer.countdown?.minutes ?? (playback.stopsAfterTrack ? 'endOfTrack' : 'off');
}

/** Returns the time until a running sleep timer pauses playback. */
export function selectSleepTimerRemainingSeconds(state: RootState, nowMs: number): number {
    const { countdown } = state.sleepTimer;
    const remainingMs = countdown
        ? countdown.endsAt - nowMs
        : (selectCurrentTrack(state)?.durationMs ?? 0) - selectPositionMs(state);
    return Math.max(0, Math.round(remainingMs / 1000));
}

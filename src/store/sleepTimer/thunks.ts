import { millisecondsInMinute } from 'date-fns/constants';
import { stopAfterTrackChanged } from '../playback/slice';
import type { AppThunk } from '../types';
import type { SleepTimerSetting } from './selectors';
import { countdownChanged } from './slice';

export function setSleepTimer(setting: SleepTimerSetting): AppThunk {
    return (dispatch) => {
        const countdown =
            typeof setting === 'number'
                ? { minutes: setting, endsAt: Date.now() + setting * millisecondsInMinute }
                : null;
        dispatch(countdownChanged(countdown));
        dispatch(stopAfterTrackChanged(setting === 'endOfTrack'));
    };
}

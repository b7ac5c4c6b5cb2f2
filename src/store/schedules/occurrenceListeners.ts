import { t } from '@/i18n';
import { selectIsInForeground } from '../lifecycle/slice';
import { noticeShown } from '../notice/slice';
import { progressReported, selectIsPlaying } from '../playback/slice';
import { playTracks } from '../queue/thunks';
import { selectIsLibraryComplete } from '../ratingLinks/selectors';
import { setSleepTimer } from '../sleepTimer/thunks';
import type { StartListening } from '../types';
import { waitForState } from '../waitForState';
import { notificationPressed, occurrenceRequested } from './actions';
import { scheduleUpdated, selectSchedule } from './slice';
import { loadTargetTracks } from './targetSelectors';

/** Plays occurrences. */
export function addOccurrenceListeners(startListening: StartListening): void {
    startListening({
        actionCreator: notificationPressed,
        effect: async ({ payload: occurrence }, listener) => {
            // Android reports a tap while the app is still in the background, where player setup fails.
            await waitForState(listener, selectIsInForeground);
            listener.dispatch(occurrenceRequested(occurrence));
        },
    });

    startListening({
        actionCreator: occurrenceRequested,
        effect: async ({ payload: { scheduleId: id, fireAt } }, listener) => {
            const { condition, dispatch, getState } = listener;
            await waitForState(listener, selectIsLibraryComplete);
            const target = selectSchedule(getState(), id);
            const tracks = target ? await loadTargetTracks(getState(), target) : [];
            // Another request for this occurrence may have played it while the tracks were loading.
            const schedule = selectSchedule(getState(), id);
            if (!schedule || fireAt <= schedule.lastPlayedFireAt) {
                return;
            }

            if (tracks.length === 0) {
                dispatch(noticeShown(t('schedules.notice.nothingToPlay', { name: schedule.targetName })));
                return;
            }
            dispatch(scheduleUpdated({ id, lastPlayedFireAt: fireAt }));
            dispatch(setSleepTimer('off'));
            dispatch(playTracks(tracks, { sourceName: schedule.targetName, shuffle: schedule.shuffle }));

            // The system can refuse audio in the background. A tap must then still start this occurrence.
            await condition((action, state) => progressReported.match(action) || !selectIsPlaying(state));
            if (!selectIsPlaying(getState())) {
                dispatch(scheduleUpdated({ id, lastPlayedFireAt: schedule.lastPlayedFireAt }));
            }
        },
    });
}

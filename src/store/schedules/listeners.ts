import { isAnyOf } from '@reduxjs/toolkit';
import { millisecondsInMinute } from 'date-fns/constants';
import { createTaskQueue } from '@/domain/async/createTaskQueue';
import { selectAreFilesReconciled } from '../fileImport/slice';
import { selectLibraryStatus, selectLibraryTracks } from '../library/selectors';
import { appForegrounded, appLaunched, appStarted } from '../lifecycle/actions';
import { selectHasStarted } from '../lifecycle/slice';
import { matchStateChange } from '../matchStateChange';
import { selectPlaylistSummaries } from '../playlists/selectors';
import { flushStorage } from '../storage/thunks';
import type { StartListening } from '../types';
import { waitForState } from '../waitForState';
import { triggerRegistrationRequested } from './actions';
import { addOccurrenceListeners } from './occurrenceListeners';
import { registerTriggers } from './registerTriggers';
import { scheduleSaved, selectEnabledSchedules, selectSchedules } from './slice';
import { handleNotificationEvent, reconcileTargets, refreshSchedules } from './thunks';

/** A timer follows neither the clock nor the time zone, so both are read again at this interval. */
const MAX_TIMER_DELAY_MS = millisecondsInMinute;

const restartsTimer = isAnyOf(appStarted, appForegrounded, scheduleSaved);
const requiresRegistration = isAnyOf(appStarted, appForegrounded, triggerRegistrationRequested);
const haveSchedulesChanged = matchStateChange(selectSchedules);
const haveTargetsChanged = matchStateChange(
    selectHasStarted,
    selectAreFilesReconciled,
    selectLibraryStatus,
    selectLibraryTracks,
    selectPlaylistSummaries,
    (state) => state.importedTracks,
);

function addTimerListener(startListening: StartListening): void {
    startListening({
        predicate: (action, state) => selectHasStarted(state) && restartsTimer(action),
        effect: async (_action, { cancelActiveListeners, delay, dispatch, getState }) => {
            cancelActiveListeners();
            while (selectEnabledSchedules(getState()).length > 0) {
                dispatch(refreshSchedules());
                const delaysMs = selectEnabledSchedules(getState()).map(
                    ({ nextFireAt }) => nextFireAt - Date.now(),
                );
                await delay(Math.min(...delaysMs, MAX_TIMER_DELAY_MS));
            }
        },
    });
}

function addNotificationListeners(startListening: StartListening): void {
    const enqueueTask = createTaskQueue();

    startListening({
        predicate: (action, state, previousState) =>
            selectHasStarted(state) &&
            (haveSchedulesChanged(action, state, previousState) || requiresRegistration(action)),
        effect: (_action, { cancelActiveListeners, dispatch, signal }) => {
            cancelActiveListeners();
            return enqueueTask(async () => (signal.aborted ? undefined : dispatch(registerTriggers())));
        },
    });

    startListening({
        actionCreator: appLaunched,
        effect: (_action, listener) => {
            const { dispatch, extra } = listener;
            // An event can start the process, and then arrives before storage is open.
            const startup = waitForState(listener, selectHasStarted);
            extra.notifications.setEventHandler(async (event) => {
                await startup;
                dispatch(handleNotificationEvent(event));
                await enqueueTask(() => dispatch(registerTriggers()));
                await dispatch(flushStorage());
            });
            return startup;
        },
    });
}

function addTargetListener(startListening: StartListening): void {
    startListening({
        predicate: (action, state, previousState) =>
            selectHasStarted(state) &&
            (scheduleSaved.match(action) || haveTargetsChanged(action, state, previousState)),
        effect: (_action, { dispatch }) => dispatch(reconcileTargets()),
    });
}

export function addScheduleListeners(startListening: StartListening): void {
    addTargetListener(startListening);
    addTimerListener(startListening);
    addNotificationListeners(startListening);
    addOccurrenceListeners(startListening);
}

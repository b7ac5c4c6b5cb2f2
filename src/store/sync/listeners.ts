import { isAnyOf } from '@reduxjs/toolkit';
import { appBackgrounded, appForegrounded } from '../lifecycle/actions';
import { selectIsInForeground, selectIsOnline } from '../lifecycle/slice';
import { matchStateChange } from '../matchStateChange';
import { selectCurrentTrackId } from '../queue/selectors';
import { ratingsChanged } from '../ratings/slice';
import { syncRequested } from '../syncActivity/slice';
import type { StartListening } from '../types';
import { selectActiveLocation } from './selectors';
import { isRestoreAction } from './slice';
import { SyncEngine } from './SyncEngine';

/** Joins the chunks of a restore into one full merge. */
const RESTORE_DEBOUNCE_MS = 200;

const hasLocationChanged = matchStateChange(selectActiveLocation);

export function addSyncListeners(startListening: StartListening): void {
    let engine: SyncEngine | null = null;

    startListening({
        // A restore clears the cursor, so a merge that is in progress has to start again.
        predicate: (action, state, previousState) =>
            hasLocationChanged(action, state, previousState) || isRestoreAction(action),
        effect: async (action, listener) => {
            listener.cancelActiveListeners();
            engine?.endSession();
            const location = selectActiveLocation(listener.getState());
            engine = location && new SyncEngine(location, listener);
            if (isRestoreAction(action)) {
                await listener.delay(RESTORE_DEBOUNCE_MS);
            }
            engine?.requestSync();
        },
    });

    startListening({
        actionCreator: ratingsChanged,
        effect: ({ payload: { changes } }, { getState }) => {
            if (!changes.some(({ rating }) => rating.syncState === 'pending')) {
                return;
            }
            // In the background, the system can suspend the app before a timer fires.
            if (selectIsInForeground(getState())) {
                engine?.schedulePush();
            } else {
                engine?.requestPush();
            }
        },
    });

    startListening({ actionCreator: appBackgrounded, effect: () => engine?.requestPush() });
    startListening({ matcher: isAnyOf(appForegrounded, syncRequested), effect: () => engine?.requestSync() });
    startListening({
        predicate: matchStateChange(selectCurrentTrackId),
        effect: () => engine?.requestSync(),
    });
    startListening({
        predicate: (_action, state, previousState) => selectIsOnline(state) && !selectIsOnline(previousState),
        effect: () => engine?.handleReconnection(),
    });
}

import { createTaskQueue } from '@/domain/async/createTaskQueue';
import { selectStarsToWrite } from '../libraryStars/selectors';
import { applyLibraryStars, writeLibraryStars } from '../libraryStars/thunks';
import { appForegrounded, appStarted } from '../lifecycle/actions';
import { selectHasStarted, selectIsInForeground } from '../lifecycle/slice';
import { matchStateChange } from '../matchStateChange';
import { selectAreRatingLinksCurrent } from '../ratingLinks/selectors';
import { ratingsChanged } from '../ratings/slice';
import type { StartListening } from '../types';
import { waitForState } from '../waitForState';
import { selectLibraryStatus } from './selectors';
import { libraryChanged, libraryChangeReported, libraryScanRequested } from './slice';
import { checkCatalogSubscription, scanLibrary } from './thunks';

/** The system reports a change for each song of a download, so a rescan waits for a pause. */
export const RESCAN_DEBOUNCE_MS = 3000;

function addScanTriggers(startListening: StartListening): void {
    startListening({
        actionCreator: appStarted,
        effect: (_action, { dispatch, extra: { musicLibrary } }) => {
            musicLibrary.subscribeToChanges(() => dispatch(libraryChangeReported()));
            dispatch(libraryChanged({ hasRatings: musicLibrary.hasRatings }));
            dispatch(libraryScanRequested());
        },
    });

    startListening({
        actionCreator: libraryChangeReported,
        effect: async (_action, listener) => {
            listener.cancelActiveListeners();
            await listener.delay(RESCAN_DEBOUNCE_MS);
            await waitForState(listener, selectIsInForeground);
            listener.dispatch(libraryScanRequested());
        },
    });

    // The user may have changed the permission, or subscribed, in another app.
    startListening({
        actionCreator: appForegrounded,
        effect: async (_action, { dispatch, getState, extra: { musicLibrary } }) => {
            const access = await musicLibrary.getAccess();
            const status = selectLibraryStatus(getState());
            if (status === 'ready' && access === 'granted') {
                await dispatch(checkCatalogSubscription());
            } else if (status !== 'scanning') {
                dispatch(libraryScanRequested());
            }
        },
    });

    startListening({
        predicate: matchStateChange((state) => state.settings.ratingSource),
        effect: (_action, { dispatch, getState }) => {
            if (selectHasStarted(getState()) && getState().settings.ratingSource === 'library') {
                dispatch(libraryScanRequested());
            }
        },
    });
}

export function addLibraryListeners(startListening: StartListening): void {
    // Scans and writes never overlap: a rating that was read before a write would look like a later change.
    const enqueueTask = createTaskQueue();

    startListening({
        actionCreator: libraryScanRequested,
        effect: (_action, listener) => {
            listener.cancelActiveListeners();
            return enqueueTask(async () => {
                listener.throwIfCancelled();
                const scan = await listener.dispatch(scanLibrary());
                if (scan) {
                    // The stars that a track shows include those that are linked from other devices.
                    await waitForState(listener, selectAreRatingLinksCurrent);
                    await listener.dispatch(applyLibraryStars(scan.starsByKey));
                }
            });
        },
    });

    startListening({
        actionCreator: ratingsChanged,
        effect: async ({ payload: { changes, origin } }, { dispatch, getState }) => {
            const entries = selectStarsToWrite(getState(), changes, origin);
            if (entries.length > 0) {
                await enqueueTask(() => dispatch(writeLibraryStars(entries)));
            }
        },
    });

    addScanTriggers(startListening);
}

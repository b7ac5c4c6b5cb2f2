import type { CompanionTrack } from '@/domain/companion/snapshot';
import { selectCompanionTrack } from '../companion/selectors';
import { importedTrackDeleted } from '../importedTracks/slice';
import { appStarted } from '../lifecycle/actions';
import { selectHasStarted } from '../lifecycle/slice';
import { matchStateChange } from '../matchStateChange';
import { selectTrack } from '../tracks/selectors';
import type { RootState, StartListening } from '../types';
import { selectIsOnWatch, selectWatchTrackIds } from '../watchFiles/slice';
import { operationCancelled, selectWatchOperation, transferRequested } from './slice';
import { cancelTransfer, handleWatchEvent, removeFromWatch, startTransfer } from './thunks';

const haveWatchTrackInputsChanged = matchStateChange(
    selectWatchTrackIds,
    (state) => state.ratings,
    (state) => state.ratingLinks,
    (state) => state.importedTracks,
);

function listWatchTracks(state: RootState): CompanionTrack[] {
    return selectWatchTrackIds(state).flatMap((trackId) => {
        const track = selectTrack(state, trackId);
        return track ? [selectCompanionTrack(state, track)] : [];
    });
}

/** Includes the tracks that have just arrived, because their rating can change during the transfer. */
function listChangedWatchTracks(previousState: RootState, state: RootState): CompanionTrack[] {
    const previousJsons = new Set(listWatchTracks(previousState).map((track) => JSON.stringify(track)));
    return listWatchTracks(state).filter((track) => !previousJsons.has(JSON.stringify(track)));
}

/** Runs transfers, and makes the files on the watch follow those on the phone. */
export function addWatchListeners(startListening: StartListening): void {
    startListening({
        actionCreator: appStarted,
        effect: (_action, { dispatch, extra }) => {
            extra.watch.subscribe((event) => dispatch(handleWatchEvent(event)));
        },
    });

    startListening({
        actionCreator: transferRequested,
        effect: async ({ payload: track }, { condition, dispatch, signal }) => {
            // `signal` aborts when this effect returns, so a cancellation also stops a MIDI render.
            await Promise.race([
                condition((action) => operationCancelled.match(action) && action.payload === track.id),
                dispatch(startTransfer(track, signal)),
            ]);
        },
    });

    startListening({
        actionCreator: importedTrackDeleted,
        effect: async ({ payload: track }, { dispatch, getState }) => {
            if (selectIsOnWatch(getState(), track.id) || selectWatchOperation(getState(), track.id)) {
                await dispatch(cancelTransfer(track.id));
                await dispatch(removeFromWatch(track));
            }
        },
    });

    startListening({
        predicate: (action, state, previousState) =>
            selectHasStarted(state) &&
            selectWatchTrackIds(state).length > 0 &&
            haveWatchTrackInputsChanged(action, state, previousState),
        effect: async (_action, { getOriginalState, getState, delay, extra }) => {
            const previousState = getOriginalState();
            const state = getState();
            // The comparison visits every file on the watch, so it waits until a rating tap is drawn.
            await delay(0);
            const changedTracks = listChangedWatchTracks(previousState, state);
            // All updates start at once, so none is sent after that of a later change.
            await Promise.all(changedTracks.map((track) => extra.watch.updateTrack(track)));
        },
    });
}

import { getImportedTrackId } from '../fileImport/storedFiles';
import { importedTrackDeleted } from '../importedTracks/slice';
import { matchStateChange } from '../matchStateChange';
import { selectIsTrackLoaded } from '../playback/slice';
import { cueTrack } from '../playback/thunks';
import { selectCurrentTrack } from '../queue/selectors';
import { selectCurrentBank, soundBankRemoved } from '../soundBanks/slice';
import type { RootState, StartListening } from '../types';
import { deleteRenders } from './renderCache';
import { selectNextMidiTrack } from './selectors';
import { renderMidiTrack } from './thunks';

/** Rendering ahead waits for the current track, so that it never delays that track's own render. */
function selectTrackToRenderAhead(state: RootState) {
    return selectIsTrackLoaded(state) ? selectNextMidiTrack(state) : undefined;
}

function selectCurrentBankId(state: RootState): string {
    return selectCurrentBank(state).id;
}

function addCacheCleanupListeners(startListening: StartListening): void {
    startListening({
        actionCreator: importedTrackDeleted,
        effect: ({ payload: track }, { dispatch }) =>
            dispatch(deleteRenders((key) => getImportedTrackId(key.contentHash) === track.id)),
    });

    startListening({
        actionCreator: soundBankRemoved,
        effect: ({ payload: bankId }, { dispatch }) =>
            dispatch(deleteRenders((key) => key.bankId === bankId)),
    });
}

export function addMidiRenderListeners(startListening: StartListening): void {
    startListening({
        predicate: matchStateChange(selectCurrentBankId),
        effect: (_action, { dispatch, getState }) => {
            const state = getState();
            const { loadStatus, positionMs, isPlaying } = state.playback;
            if (loadStatus !== 'unloaded' && selectCurrentTrack(state)?.source === 'midi') {
                dispatch(cueTrack(state.queue.currentIndex, { positionMs, shouldPlay: isPlaying }));
            }
        },
    });

    startListening({
        predicate: matchStateChange((state) => selectTrackToRenderAhead(state)?.id, selectCurrentBankId),
        effect: async (_action, { cancelActiveListeners, dispatch, getState, extra, signal }) => {
            cancelActiveListeners();
            const track = selectTrackToRenderAhead(getState());
            if (track) {
                // The user learns of a failure when the track's turn comes, and it is rendered again.
                await dispatch(renderMidiTrack(track, signal)).catch((error) => {
                    if (!signal.aborted) {
                        extra.logger.warn(`Rendering track ${track.id} ahead failed`, error);
                    }
                });
            }
        },
    });

    addCacheCleanupListeners(startListening);
}

import { isLibraryTrackId } from '@/domain/tracks/track';
import { importedTrackDeleted } from '../importedTracks/slice';
import { selectIsLibrarySettled, selectLibraryTracks } from '../library/selectors';
import { appBackgrounded, appStarted } from '../lifecycle/actions';
import { matchStateChange } from '../matchStateChange';
import { progressReported, seeked, selectIsPlaying, selectPositionMs } from '../playback/slice';
import { cueTrack } from '../playback/thunks';
import { storageOpened } from '../storage/slice';
import { selectTrack } from '../tracks/selectors';
import type { StartListening } from '../types';
import { selectCurrentTrack, selectNextPlayableIndex } from './selectors';
import { libraryTracksSaved, positionSaved, queueChanged } from './slice';
import { removeQueuedTrack } from './thunks';

const POSITION_SAVE_INTERVAL_MS = 5000;
const SAVED_LIBRARY_TRACK_COUNT = 4;

const hasPlaybackChanged = matchStateChange(selectPositionMs, selectIsPlaying);

function addPositionListeners(startListening: StartListening): void {
    startListening({
        actionCreator: storageOpened,
        effect: (_action, { dispatch, getState }) => {
            dispatch(seeked(getState().queue.savedPositionMs));
        },
    });

    startListening({
        predicate: (action, state, previousState) =>
            appBackgrounded.match(action) || hasPlaybackChanged(action, state, previousState),
        effect: (action, { dispatch, getState }) => {
            const positionMs = selectPositionMs(getState());
            const unsavedMs = Math.abs(positionMs - getState().queue.savedPositionMs);
            if (!progressReported.match(action) || unsavedMs >= POSITION_SAVE_INTERVAL_MS) {
                dispatch(positionSaved(positionMs));
            }
        },
    });
}

/** A corrupt row can have removed part of either track list. */
function addRepairListener(startListening: StartListening): void {
    startListening({
        actionCreator: appStarted,
        effect: (_action, { dispatch, getState }) => {
            const { trackIds, currentIndex, isShuffled, unshuffledTrackIds } = getState().queue;
            if (isShuffled && unshuffledTrackIds.length < trackIds.length) {
                dispatch(queueChanged({ unshuffledTrackIds: trackIds }));
            }
            if (currentIndex > 0 && currentIndex >= trackIds.length) {
                dispatch(cueTrack(0, { shouldPlay: false }));
            }
        },
    });
}

function addTrackListeners(startListening: StartListening): void {
    startListening({
        actionCreator: importedTrackDeleted,
        effect: ({ payload: track }, { dispatch, getState }) => {
            while (getState().queue.trackIds.includes(track.id)) {
                dispatch(removeQueuedTrack(getState().queue.trackIds.lastIndexOf(track.id)));
            }
        },
    });

    // A scan can remove the current track. Its id stays queued, in case a later scan finds it again.
    startListening({
        predicate: matchStateChange(selectLibraryTracks, selectIsLibrarySettled),
        effect: (_action, { dispatch, getState }) => {
            const state = getState();
            if (state.queue.trackIds.length === 0 || selectCurrentTrack(state)) {
                return;
            }
            const nextIndex = selectNextPlayableIndex(state);
            dispatch(
                nextIndex === null
                    ? cueTrack(state.queue.currentIndex, {
                          shouldPlay: false,
                          positionMs: selectPositionMs(state),
                      })
                    : cueTrack(nextIndex, { shouldPlay: selectIsPlaying(state) }),
            );
        },
    });

    startListening({
        predicate: matchStateChange(
            (state) => state.queue.trackIds,
            (state) => state.queue.currentIndex,
        ),
        effect: (_action, { dispatch, getState }) => {
            const state = getState();
            if (!selectIsLibrarySettled(state)) {
                return;
            }
            const { trackIds, currentIndex } = state.queue;
            const tracks = trackIds
                .slice(currentIndex, currentIndex + SAVED_LIBRARY_TRACK_COUNT)
                .filter(isLibraryTrackId)
                .flatMap((trackId) => selectTrack(state, trackId) ?? []);
            dispatch(libraryTracksSaved(tracks));
        },
    });
}

export function addQueueListeners(startListening: StartListening): void {
    addPositionListeners(startListening);
    addRepairListener(startListening);
    addTrackListeners(startListening);
}

import { selectLibraryTracks } from '../library/selectors';
import { appLaunched } from '../lifecycle/actions';
import { matchStateChange } from '../matchStateChange';
import { selectRenderedAudioPaths } from '../midiRenders/selectors';
import { renderMidiTrack } from '../midiRenders/thunks';
import { selectCurrentTrack } from '../queue/selectors';
import { selectIsTrackPlayable } from '../tracks/selectors';
import type { AppThunk, StartListening } from '../types';
import { waitForState } from '../waitForState';
import { handlePlayerEvent } from './handlePlayerEvent';
import { createPlayerItem, createUpcomingItems } from './playerItems';
import {
    playerAdvanced,
    playingChanged,
    seeked,
    selectIsTrackLoaded,
    selectPositionMs,
    trackCued,
    trackLoaded,
} from './slice';
import { skipUnplayableTrack } from './thunks';

const haveUpcomingItemsChanged = matchStateChange(
    selectIsTrackLoaded,
    selectLibraryTracks,
    selectRenderedAudioPaths,
    (state) => state.importedTracks,
    (state) => state.queue.trackIds,
    (state) => state.queue.repeatMode,
    (state) => state.playback.stopsAfterTrack,
);

/** Hands the current track to the player. `signal` aborts when another track is cued. */
function loadCurrentTrack(signal: AbortSignal): AppThunk<Promise<void>> {
    return async (dispatch, getState, { player, logger }) => {
        const track = selectCurrentTrack(getState());
        if (!track || !selectIsTrackPlayable(getState(), track)) {
            dispatch(skipUnplayableTrack());
            return;
        }
        try {
            if (track.source === 'midi') {
                await player.pause();
                await dispatch(renderMidiTrack(track, signal));
            }
            // Rendering can have measured the duration of a library MIDI track.
            const measuredTrack = selectCurrentTrack(getState()) ?? track;
            const item = await dispatch(createPlayerItem(measuredTrack, getState().queue.currentIndex));
            if (!signal.aborted) {
                await player.startItem(item, selectPositionMs(getState()));
            }
            if (!signal.aborted) {
                dispatch(trackLoaded());
            }
        } catch (error) {
            if (!signal.aborted) {
                logger.warn(`Loading track ${track.id} failed`, error);
                dispatch(skipUnplayableTrack());
            }
        }
    };
}

/** Makes the player follow the store. */
export function addPlaybackListeners(startListening: StartListening): void {
    startListening({
        actionCreator: appLaunched,
        effect: (_action, { dispatch, extra }) => {
            extra.player.subscribe((event) => dispatch(handlePlayerEvent(event)));
        },
    });

    startListening({
        actionCreator: trackCued,
        effect: ({ payload }, { cancelActiveListeners, dispatch, extra, signal }) => {
            cancelActiveListeners();
            return payload.shouldPlay ? dispatch(loadCurrentTrack(signal)) : extra.player.reset();
        },
    });

    startListening({
        actionCreator: playingChanged,
        effect: async ({ payload: isPlaying }, { getState, extra: { player } }) => {
            if (selectIsTrackLoaded(getState())) {
                await (isPlaying ? player.play() : player.pause());
            }
        },
    });

    startListening({
        actionCreator: seeked,
        effect: async (_action, listener) => {
            listener.cancelActiveListeners();
            await waitForState(listener, (state) => state.playback.loadStatus !== 'loading');
            if (selectIsTrackLoaded(listener.getState())) {
                await listener.extra.player.seekTo(selectPositionMs(listener.getState()));
            }
        },
    });

    startListening({
        predicate: (action, state, previousState) =>
            playerAdvanced.match(action) || haveUpcomingItemsChanged(action, state, previousState),
        effect: async (_action, { cancelActiveListeners, dispatch, getState, extra, pause }) => {
            cancelActiveListeners();
            if (selectIsTrackLoaded(getState())) {
                await extra.player.setUpcomingItems(await pause(dispatch(createUpcomingItems())));
            }
        },
    });
}

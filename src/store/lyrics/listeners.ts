import { selectShownLyrics } from '../lyricsSearch/selectors';
import { embeddedLyricsRead, lyricsOpened } from '../lyricsSearch/slice';
import { findOnlineLyrics } from '../lyricsSearch/thunks';
import { selectTrack } from '../tracks/selectors';
import type { RootState, StartListening } from '../types';
import { readEmbeddedLyrics } from './readEmbeddedLyrics';
import { selectHasRejectedOnlineLyrics } from './selectors';

function selectShouldFindAutomatically(state: RootState, trackId: string): boolean {
    return (
        state.settings.findLyricsAutomatically &&
        selectShownLyrics(state, trackId) === null &&
        !selectHasRejectedOnlineLyrics(state, trackId)
    );
}

export function addLyricsListeners(startListening: StartListening): void {
    startListening({
        actionCreator: lyricsOpened,
        effect: async ({ payload: trackId }, { dispatch, getState, extra }) => {
            const track = selectTrack(getState(), trackId);
            if (!track) {
                return;
            }
            const lyrics = await readEmbeddedLyrics(extra, track).catch((error) => {
                extra.logger.warn(`Reading the embedded lyrics of track ${trackId} failed`, error);
                return null;
            });
            dispatch(embeddedLyricsRead({ trackId, lyrics }));
            if (selectShouldFindAutomatically(getState(), trackId)) {
                await dispatch(findOnlineLyrics(track));
            }
        },
    });
}

import { createId } from '@/domain/ids/createId';
import { EMPTY_QUEUE } from '@/domain/queue/queue';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { revertHistoryEntry } from '../history/thunks';
import { noticeShown } from '../notice/slice';
import { cueTrack, pausePlayback } from '../playback/thunks';
import { selectPlayStats } from '../playStats/selectors';
import { selectCurrentTrackId, selectNextPlayableIndex } from '../queue/selectors';
import { replaceQueue } from '../queue/thunks';
import { selectStars } from '../ratings/selectors';
import { editRatings } from '../ratings/thunks';
import { suspendQueue } from '../suspendedQueue/thunks';
import { selectIsTrackPlayable } from '../tracks/selectors';
import type { AppThunk, RootState } from '../types';
import { quickRateFinished, quickRateStarted, stepCompleted, stepUndone } from './slice';

/** Lists the playable tracks without stars, most played first. Copies that share a rating appear once. */
function listUnratedTrackIds(state: RootState, tracks: readonly Track[]): string[] {
    const candidates = new Map<string, { trackId: string; playCount: number; index: number }>();
    tracks.forEach((track, index) => {
        if (selectStars(state, track.ratingKey) === 0 && selectIsTrackPlayable(state, track)) {
            candidates.set(track.ratingKey, {
                trackId: track.id,
                playCount: selectPlayStats(state, track).playCount,
                index,
            });
        }
    });
    return Array.from(candidates.values())
        .sort((left, right) => right.playCount - left.playCount || left.index - right.index)
        .map(({ trackId }) => trackId);
}

/** Plays excerpts of the unrated ones among `tracks`. Returns false, with a notice, if there are none. */
export function startQuickRate(tracks: readonly Track[]): AppThunk<boolean> {
    return (dispatch, getState) => {
        const trackIds = listUnratedTrackIds(getState(), tracks);
        if (trackIds.length === 0) {
            dispatch(noticeShown(t('quickRate.nothingToRate')));
            return false;
        }
        dispatch(suspendQueue());
        dispatch(quickRateStarted(trackIds.length));
        dispatch(
            replaceQueue({ ...EMPTY_QUEUE, trackIds, sourceName: t('quickRate.title'), playsExcerpts: true }),
        );
        return true;
    };
}

/** Rates `track`, or skips it if `stars` is 0, and moves to the next excerpt. */
export function completeQuickRateStep(track: Track, stars: number): AppThunk {
    return (dispatch, getState) => {
        const historyEntryId = createId();
        if (stars > 0) {
            dispatch(editRatings([{ target: track, values: { stars } }], 'phone', historyEntryId));
        }
        dispatch(stepCompleted({ trackId: track.id, title: track.title, stars, historyEntryId }));
        if (selectCurrentTrackId(getState()) !== track.id) {
            return;
        }
        const nextIndex = selectNextPlayableIndex(getState());
        if (nextIndex === null) {
            dispatch(pausePlayback());
            dispatch(quickRateFinished());
        } else {
            dispatch(cueTrack(nextIndex));
        }
    };
}

/** Reverts the last step and plays its track again. */
export function undoQuickRateStep(): AppThunk {
    return (dispatch, getState) => {
        const { quickRate, queue } = getState();
        const step = quickRate.steps[quickRate.steps.length - 1];
        if (step) {
            dispatch(revertHistoryEntry(step.historyEntryId));
            dispatch(stepUndone());
            dispatch(cueTrack(queue.trackIds.indexOf(step.trackId)));
        }
    };
}

import { filterInChunks } from '@/domain/collections/filterInChunks';
import { sortDescendingInChunks } from '@/domain/collections/sorting';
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
async function listUnratedTrackIds(state: RootState, tracks: readonly Track[]): Promise<string[]> {
    const listedKeys = new Set<string>();
    const unratedTracks = await filterInChunks(tracks, (track) => {
        const { ratingKey } = track;
        if (
            listedKeys.has(ratingKey) ||
            selectStars(state, ratingKey) > 0 ||
            !selectIsTrackPlayable(state, track)
        ) {
            return false;
        }
        listedKeys.add(ratingKey);
        return true;
    });
    const getPlayCount = (track: Track) => selectPlayStats(state, track).playCount;
    return (await sortDescendingInChunks(unratedTracks, getPlayCount)).map((track) => track.id);
}

/** Plays excerpts of the unrated ones among `tracks`. Resolves with false, after a notice, if there are none. */
export function startQuickRate(tracks: readonly Track[]): AppThunk<Promise<boolean>> {
    return async (dispatch, getState) => {
        const trackIds = await listUnratedTrackIds(getState(), tracks);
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

/** Counts `track` as done. If it is the current excerpt, the next one starts. */
export function recordQuickRateStep(track: Track, stars: number, historyEntryId: string): AppThunk {
    return (dispatch, getState) => {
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

/** Rates `track`, or skips it if `stars` is 0, and moves to the next excerpt. */
export function completeQuickRateStep(track: Track, stars: number): AppThunk {
    return (dispatch) => {
        const historyEntryId = createId();
        if (stars > 0) {
            dispatch(editRatings([{ target: track, values: { stars } }], 'phone', historyEntryId));
        }
        dispatch(recordQuickRateStep(track, stars, historyEntryId));
    };
}

/** Reverts the last step and plays its track again, unless other music has replaced the excerpts. */
export function undoQuickRateStep(): AppThunk {
    return (dispatch, getState) => {
        const { quickRate, queue } = getState();
        const step = quickRate.steps[quickRate.steps.length - 1];
        if (!step) {
            return;
        }
        dispatch(revertHistoryEntry(step.historyEntryId));
        dispatch(stepUndone());
        const queueIndex = queue.trackIds.indexOf(step.trackId);
        if (queue.playsExcerpts && queueIndex !== -1) {
            dispatch(cueTrack(queueIndex));
        }
    };
}

import { findHistoryEntry, getEntryChanges, type HistoryEntry } from '@/domain/history/history';
import { isSuperseded, toRatingValues, type HistoryChange } from '@/domain/history/historyChange';
import { createId } from '@/domain/ids/createId';
import { computeEditTime, createRating, getRatingTarget, type Rating } from '@/domain/ratings/rating';
import { noticeDismissed, selectNotice } from '../notice/slice';
import { changeRatingsInChunks } from '../ratings/changeRatingsInChunks';
import { selectShownRating } from '../ratings/selectors';
import { applyRatings } from '../ratings/thunks';
import type { AppThunk, RootState } from '../types';

/** Returns the record that reverts `change`, or none if it is to be skipped. */
function createReversal(state: RootState, entry: HistoryEntry, change: HistoryChange): Rating[] {
    const shown = selectShownRating(state, change.ratingKey);
    const isImport = entry.origin === 'import';
    const keepsLaterChanges = isImport || entry.trackCount > 1;
    if (!shown || (keepsLaterChanges && isSuperseded(change, shown))) {
        return [];
    }
    const values = toRatingValues(change.previous);
    // Undoing an import must not defeat a real rating that another device has yet to deliver.
    const updatedAt = isImport ? change.updatedAt + 1 : computeEditTime(shown, values, Date.now());
    return [
        createRating(
            { target: getRatingTarget(shown), values },
            { updatedAt, deviceId: state.settings.deviceId },
        ),
    ];
}

/**
 * Restores the values from before an entry, as a new change. Of a batch, it skips the fields that have been
 * set again since. Resolves with the number of tracks that it changed.
 */
export function revertHistoryEntry(entryId: string): AppThunk<Promise<number>> {
    return async (dispatch, getState) => {
        const { history } = getState();
        const entry = findHistoryEntry(history, entryId);
        if (!entry) {
            return 0;
        }
        const origin = entry.origin === 'import' ? 'import' : 'phone';
        const reversalId = createId();
        const revertChunk = (changes: HistoryChange[]) => {
            const reversals = changes.flatMap((change) => createReversal(getState(), entry, change));
            dispatch(applyRatings(reversals, origin, reversalId));
        };
        await dispatch(
            changeRatingsInChunks(getEntryChanges(history, entry), (change) => change.ratingKey, revertChunk),
        );
        return findHistoryEntry(getState().history, reversalId)?.trackCount ?? 0;
    };
}

/** Handles the Undo button of the current notice. */
export function undoNoticedChange(): AppThunk {
    return (dispatch, getState) => {
        const entryId = selectNotice(getState())?.undoEntryId;
        dispatch(noticeDismissed());
        if (entryId !== undefined) {
            dispatch(revertHistoryEntry(entryId));
        }
    };
}

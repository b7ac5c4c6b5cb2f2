import { createId } from '@/domain/ids/createId';
import type { Love, RatingEdit, RatingTarget, RatingValues } from '@/domain/ratings/rating';
import { t } from '@/i18n';
import { noticeDismissed, selectNotice, undoOffered } from '../notice/slice';
import type { AppThunk } from '../types';
import { changeRatingsInChunks } from './changeRatingsInChunks';
import { selectStars, selectVisibleLove } from './selectors';
import { editRatings } from './thunks';

/** Applies `edit`, and offers Undo if there is an `undoMessage`. */
function applyTap(edit: RatingEdit, undoMessage: string | null): AppThunk {
    return (dispatch, getState) => {
        const entryId = createId();
        dispatch(editRatings([edit], 'phone', entryId));
        if (undoMessage !== null) {
            dispatch(undoOffered({ message: undoMessage, undoEntryId: entryId }));
        } else if (selectNotice(getState())?.undoEntryId !== undefined) {
            // An earlier Undo that stayed would seem to undo this tap.
            dispatch(noticeDismissed());
        }
    };
}

/** Sets the stars of `target`, and offers Undo if that replaces or clears a rating. */
export function setStars(target: RatingTarget, stars: number): AppThunk {
    return (dispatch, getState) => {
        const previousStars = selectStars(getState(), target.ratingKey);
        if (stars === previousStars) {
            return;
        }
        const undoMessage =
            previousStars === 0 ? null : t('rating.starsChanged', { title: target.title, count: stars });
        dispatch(applyTap({ target, values: { stars } }, undoMessage));
    };
}

/** Handles a tap on a star: it sets that many stars, or clears them if that is the current value. */
export function toggleStars(target: RatingTarget, tappedStars: number): AppThunk {
    return (dispatch, getState) => {
        const isCurrentValue = selectStars(getState(), target.ratingKey) === tappedStars;
        dispatch(setStars(target, isCurrentValue ? 0 : tappedStars));
    };
}

/** Handles a tap on the heart or the thumbs-down, and offers Undo if that replaces or clears either. */
export function toggleLove(target: RatingTarget, tappedLove: Exclude<Love, 'none'>): AppThunk {
    return (dispatch, getState) => {
        const previousLove = selectVisibleLove(getState(), target.ratingKey);
        const isClearing = previousLove === tappedLove;
        const undoMessage =
            previousLove === 'none'
                ? null
                : t(`rating.${isClearing ? 'cleared' : 'set'}.${tappedLove}`, { title: target.title });
        dispatch(applyTap({ target, values: { love: isClearing ? 'none' : tappedLove } }, undoMessage));
    };
}

/** Gives all `targets` the same `values`, as one step that the notice's Undo reverts. */
export function rateBatch(
    targets: readonly RatingTarget[],
    values: Partial<RatingValues>,
    message: string,
): AppThunk<Promise<void>> {
    return async (dispatch) => {
        const entryId = createId();
        function rateChunk(chunk: RatingTarget[]): void {
            const edits = chunk.map((target) => ({ target, values }));
            dispatch(editRatings(edits, 'phone', entryId));
        }
        await dispatch(changeRatingsInChunks(targets, (target) => target.ratingKey, rateChunk));
        dispatch(undoOffered({ message, undoEntryId: entryId }));
    };
}

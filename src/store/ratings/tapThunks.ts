import type { Love, RatingTarget } from '@/domain/ratings/rating';
import { t } from '@/i18n';
import { noticeDismissed, selectNotice, undoOffered } from '../notice/slice';
import type { AppThunk } from '../types';
import { selectStars, selectVisibleLove } from './selectors';
import { editRatings } from './thunks';

/** An Undo that stayed after a later tap would seem to undo that tap. */
function withdrawUndo(): AppThunk {
    return (dispatch, getState) => {
        if (selectNotice(getState())?.undoEdits) {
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
        dispatch(editRatings([{ target, values: { stars } }]));
        if (previousStars === 0) {
            dispatch(withdrawUndo());
            return;
        }
        const message = t('rating.starsChanged', { title: target.title, count: stars });
        dispatch(undoOffered({ message, undoEdits: [{ target, values: { stars: previousStars } }] }));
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
        const love = previousLove === tappedLove ? 'none' : tappedLove;
        dispatch(editRatings([{ target, values: { love } }]));
        if (previousLove === 'none') {
            dispatch(withdrawUndo());
            return;
        }
        const messageKey =
            love === 'none' ? (`rating.cleared.${previousLove}` as const) : (`rating.set.${love}` as const);
        const message = t(messageKey, { title: target.title });
        dispatch(undoOffered({ message, undoEdits: [{ target, values: { love: previousLove } }] }));
    };
}

/** Applies the Undo of the current notice, as a new change. */
export function undoRatingChange(): AppThunk {
    return (dispatch, getState) => {
        const undoEdits = selectNotice(getState())?.undoEdits ?? [];
        dispatch(noticeDismissed());
        dispatch(editRatings(undoEdits));
    };
}

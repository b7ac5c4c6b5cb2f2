import { getEntry } from '@/domain/collections/shardedMap';
import { createId } from '@/domain/ids/createId';
import { createInitialRating } from '@/domain/ratings/createInitialRating';
import { mergeRatings } from '@/domain/ratings/mergeRatings';
import {
    computeEditTime,
    createRating,
    UNRATED,
    type Rating,
    type RatingChange,
    type RatingEdit,
    type RatingOrigin,
} from '@/domain/ratings/rating';
import { resolveLocalRating, resolveRemoteRating } from '@/domain/ratings/resolveRating';
import { selectIsTombstoned } from '../tombstones/selectors';
import type { AppThunk } from '../types';
import { selectShownRating } from './selectors';
import { ratingDeleted, ratingsChanged } from './slice';

/** Merges `incomingRatings` under the conflict rule. Every rating from every origin passes through here. */
export function applyRatings(
    incomingRatings: readonly Rating[],
    origin: RatingOrigin,
    batchId = createId(),
): AppThunk<RatingChange[]> {
    return (dispatch, getState) => {
        const state = getState();
        const changesByKey = new Map<string, RatingChange>();

        for (const incoming of incomingRatings) {
            if (selectIsTombstoned(state, incoming)) {
                continue;
            }
            const stored =
                changesByKey.get(incoming.trackId)?.rating ?? getEntry(state.ratings, incoming.trackId);
            const rating =
                origin === 'sync'
                    ? resolveRemoteRating(stored, incoming)
                    : resolveLocalRating(stored, incoming, state.settings.syncEnabled);
            if (rating !== stored) {
                const shown = selectShownRating(state, rating.trackId);
                const current = shown && shown !== stored ? mergeRatings(shown, rating) : rating;
                changesByKey.set(rating.trackId, { rating, previous: shown ?? UNRATED, current });
            }
        }

        const changes = Array.from(changesByKey.values());
        if (changes.length > 0) {
            dispatch(ratingsChanged({ changes, origin, batchId, appliedAt: Date.now() }));
        }
        return changes;
    };
}

/** Applies the user's `edits`, stamped now. */
export function editRatings(
    edits: readonly RatingEdit[],
    origin: RatingOrigin = 'phone',
    batchId?: string,
): AppThunk<RatingChange[]> {
    return (dispatch, getState) => {
        const state = getState();
        const nowMs = Date.now();
        const ratings = edits.map((edit) => {
            const updatedAt = computeEditTime(
                selectShownRating(state, edit.target.ratingKey),
                edit.values,
                nowMs,
            );
            return createRating(edit, { updatedAt, deviceId: state.settings.deviceId });
        });
        return dispatch(applyRatings(ratings, origin, batchId));
    };
}

/** Applies values from tags, the system library or an import to the fields that were never set. */
export function applyInitialRatings(
    edits: readonly RatingEdit[],
    origin: RatingOrigin,
    batchId?: string,
): AppThunk<RatingChange[]> {
    return (dispatch, getState) => {
        const state = getState();
        const ratings = edits.flatMap(
            (edit) =>
                createInitialRating(
                    edit,
                    selectShownRating(state, edit.target.ratingKey),
                    state.settings.deviceId,
                ) ?? [],
        );
        return dispatch(applyRatings(ratings, origin, batchId));
    };
}

/** Removes a record from this device only, and leaves a tombstone that keeps older copies out. */
export function deleteRating(ratingKey: string): AppThunk {
    return (dispatch, getState) => {
        const updatedAt = getEntry(getState().ratings, ratingKey)?.updatedAt ?? 0;
        dispatch(ratingDeleted({ ratingKey, deletedAt: Math.max(Date.now(), updatedAt) }));
    };
}

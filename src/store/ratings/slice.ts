import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { updateEntries, type ShardedMap } from '@/domain/collections/shardedMap';
import type { Rating, RatingChange, RatingOrigin } from '@/domain/ratings/rating';

/** Stores records that have passed the conflict rule. Only `applyRatings` dispatches it. */
export const ratingsChanged = createAction<{
    changes: RatingChange[];
    origin: RatingOrigin;
    /** The id of the history entry. It is equal for the chunks of one large step, such as an import. */
    batchId: string;
    appliedAt: number;
}>('ratings/ratingsChanged');

/** Stores records that differ from the stored ones in `syncState` alone. */
export const syncStatesChanged = createAction<Rating[]>('ratings/syncStatesChanged');

/** Removes the rating of a deleted file from this device. */
export const ratingDeleted = createAction<{ ratingKey: string; deletedAt: number }>('ratings/ratingDeleted');

/** Rating records by rating key. Reducers of sharded maps avoid Immer, which would visit every new entry. */
export function ratingsReducer(state: ShardedMap<Rating> = {}, action: UnknownAction): ShardedMap<Rating> {
    if (ratingsChanged.match(action)) {
        return updateEntries(
            state,
            action.payload.changes.map(({ rating }) => [rating.trackId, rating]),
        );
    }
    if (syncStatesChanged.match(action)) {
        return updateEntries(
            state,
            action.payload.map((rating) => [rating.trackId, rating]),
        );
    }
    if (ratingDeleted.match(action)) {
        return updateEntries(state, [[action.payload.ratingKey, undefined]]);
    }
    return state;
}

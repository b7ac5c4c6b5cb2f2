import type { UnknownAction } from '@reduxjs/toolkit';
import { EMPTY_HISTORY, recordHistoryEntry, type History } from '@/domain/history/history';
import { listHistoryChanges } from '@/domain/history/historyChange';
import { isInitialVersion, type RatingChange, type RatingOrigin } from '@/domain/ratings/rating';
import { ratingsChanged } from '../ratings/slice';

/** A rating that a track already had, in a backup, its tags or the system library, is not a change. */
function isRecorded({ rating, previous, current }: RatingChange, origin: RatingOrigin): boolean {
    const isPreexisting =
        origin === 'restore' ||
        origin === 'tags' ||
        (origin === 'library' && isInitialVersion(rating.starsVersion));
    return !isPreexisting && (previous.stars !== current.stars || previous.love !== current.love);
}

export function historyReducer(state = EMPTY_HISTORY, action: UnknownAction): History {
    if (!ratingsChanged.match(action)) {
        return state;
    }
    const { origin, batchId, appliedAt } = action.payload;
    const ratingChanges = action.payload.changes.filter((change) => isRecorded(change, origin));
    const changes = listHistoryChanges(ratingChanges);
    const [firstChange] = changes;
    const firstTitle = ratingChanges[0]?.rating.title;
    if (!firstChange || firstTitle === undefined) {
        return state;
    }
    // A single change can be delivered long after its tap, and is listed under the time of that tap.
    const hasOwnTime = ratingChanges.length === 1 && !isInitialVersion(firstChange);
    const changedAt = hasOwnTime ? Math.min(firstChange.updatedAt, appliedAt) : appliedAt;
    const entry = {
        id: batchId,
        origin,
        changedAt,
        trackCount: ratingChanges.length,
        firstTitle,
        firstChange,
    };
    return recordHistoryEntry(state, entry, changes);
}

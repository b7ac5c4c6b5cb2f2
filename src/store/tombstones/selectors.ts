import { getEntry } from '@/domain/collections/shardedMap';
import type { Rating } from '@/domain/ratings/rating';
import type { RootState } from '../types';

/** Tells whether `rating` dates from before its file was deleted on this device. */
export function selectIsTombstoned(state: RootState, rating: Rating): boolean {
    const deletedAt = getEntry(state.tombstones, rating.trackId);
    return deletedAt !== undefined && rating.updatedAt <= deletedAt;
}

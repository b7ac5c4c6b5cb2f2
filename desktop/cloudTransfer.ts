import { listValues, type ShardedMap } from '@/domain/collections/shardedMap';
import type { Rating } from '@/domain/ratings/rating';
import { isNewerThanIndex, mergeIntoIndex, type RatingIndex } from '@/domain/sync/ratingIndex';
import { applyCursorChange, hasLostOwnFile, type SyncCursor } from '@/domain/sync/syncCursor';
import type { CloudStore } from '@/services/cloud/CloudStore';
import type { DesktopState } from './desktopState';

export interface CloudSnapshot {
    /** Every record that the cloud is known to hold. */
    ratings: RatingIndex;
    cursor: SyncCursor;
    readErrors: unknown[];
}

/** Pulls the new files, or every file if the location is new or has lost a file of this device. */
export async function pullSnapshot(
    cloudStore: CloudStore,
    state: DesktopState,
    locationId: string,
    onProgress: (fraction: number) => void,
): Promise<CloudSnapshot> {
    if (state.locationId === locationId) {
        const { ratings, cursorChange, readErrors } = await cloudStore.pullRatings(state.cursor, onProgress);
        if (!hasLostOwnFile(state.cursor, cursorChange, state.deviceId)) {
            // The state is written only after a push, so the cloud has all of its records.
            mergeIntoIndex(ratings, listValues(state.ratings));
            return { ratings, cursor: applyCursorChange(state.cursor, cursorChange), readErrors };
        }
    }
    const { ratings, cursorChange, readErrors } = await cloudStore.pullRatings([], onProgress);
    return { ratings, cursor: cursorChange.addedEntries, readErrors };
}

/** Pushes the records that `snapshot` lacks or holds older, and resolves with the new cursor. */
export async function pushNewerRatings(
    cloudStore: CloudStore,
    ratings: ShardedMap<Rating>,
    snapshot: CloudSnapshot,
): Promise<SyncCursor> {
    const newerRatings = listValues(ratings).filter((rating) => isNewerThanIndex(rating, snapshot.ratings));
    return applyCursorChange(snapshot.cursor, await cloudStore.pushRatings(newerRatings));
}

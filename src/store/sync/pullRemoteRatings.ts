import { getEntry, listValues } from '@/domain/collections/shardedMap';
import { createId } from '@/domain/ids/createId';
import type { Rating } from '@/domain/ratings/rating';
import { isNewerThanIndex, type RatingIndex } from '@/domain/sync/ratingIndex';
import { hasLostOwnFile } from '@/domain/sync/syncCursor';
import type { CloudStore, PullResult } from '@/services/cloud/CloudStore';
import { changeRatingsInChunks } from '../ratings/changeRatingsInChunks';
import { syncStatesChanged } from '../ratings/slice';
import { applyRatings } from '../ratings/thunks';
import { syncProgressed } from '../syncActivity/slice';
import { fullMergeFinished, fullMergeStarted } from './slice';
import { advanceCursor, type SyncSession } from './syncSession';

const getRatingKey = (rating: Rating) => rating.trackId;

/** Merges what was pulled, and advances the cursor once that is durably stored. */
async function storePullResult(
    session: SyncSession,
    { ratings, cursorChange }: PullResult,
    onProgress?: (fraction: number) => void,
): Promise<void> {
    const { dispatch, logger, persistence } = session;
    for (const { name, status } of cursorChange.addedEntries) {
        if (status !== 'valid') {
            logger.warn(`Skipped the sync file ${name} with status ${status}`);
        }
    }

    const batchId = createId();
    let mergedCount = 0;
    function mergeChunk(chunk: Rating[]): void {
        for (const { rating } of dispatch(applyRatings(chunk, 'sync', batchId))) {
            if (rating.syncState === 'conflict') {
                logger.info(
                    `Sync conflict: the pending change of ${rating.trackId} lost to ${rating.deviceId}`,
                );
            }
        }
        mergedCount += chunk.length;
        onProgress?.(mergedCount / ratings.size);
    }
    await dispatch(changeRatingsInChunks(Array.from(ratings.values()), getRatingKey, mergeChunk));
    if (ratings.size > 0) {
        await persistence.flush();
    }
    advanceCursor(session, cursorChange);
}

/** Marks each local record pending if the cloud lacks it or holds it older, and otherwise synced. */
function resetSyncStates({ dispatch, getState }: SyncSession, cloudRatings: RatingIndex): Promise<void> {
    function resetChunk(chunk: Rating[]): void {
        const { ratings } = getState();
        const changedRatings = chunk.flatMap(({ trackId }): Rating[] => {
            // The user may have changed or deleted the record since the list was made.
            const rating = getEntry(ratings, trackId);
            if (!rating) {
                return [];
            }
            const syncState = isNewerThanIndex(rating, cloudRatings) ? 'pending' : 'synced';
            return rating.syncState === syncState ? [] : [{ ...rating, syncState }];
        });
        dispatch(syncStatesChanged(changedRatings));
    }
    return dispatch(changeRatingsInChunks(listValues(getState().ratings), getRatingKey, resetChunk));
}

async function runFullMerge(session: SyncSession, cloudStore: CloudStore): Promise<PullResult> {
    const { dispatch } = session;
    dispatch(fullMergeStarted());
    dispatch(syncProgressed({ phase: 'download', fraction: 0 }));
    const result = await cloudStore.pullRatings([], (fraction) =>
        dispatch(syncProgressed({ phase: 'download', fraction })),
    );
    await storePullResult(session, result, (fraction) =>
        dispatch(syncProgressed({ phase: 'merge', fraction })),
    );
    await resetSyncStates(session, result.ratings);
    dispatch(fullMergeFinished());
    return result;
}

/** Merges the new files, or every file if the cursor was cleared or the cloud lost a file of this device. */
export async function pullRemoteRatings(session: SyncSession, cloudStore: CloudStore): Promise<PullResult> {
    const { sync, settings } = session.getState();
    if (sync.needsFullMerge) {
        return runFullMerge(session, cloudStore);
    }
    const result = await cloudStore.pullRatings(sync.cursor);
    if (hasLostOwnFile(sync.cursor, result.cursorChange, settings.deviceId)) {
        return runFullMerge(session, cloudStore);
    }
    await storePullResult(session, result);
    return result;
}

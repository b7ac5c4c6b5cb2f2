import { yieldToEventLoop } from '@/domain/async/processInChunks';
import { splitIntoChunks } from '@/domain/collections/arrays';
import { getEntry } from '@/domain/collections/shardedMap';
import { MAX_RECORDS_PER_FILE } from '@/domain/sync/syncFile';
import { syncStatesChanged } from '../ratings/slice';
import { pushSucceeded, syncProgressed } from '../syncActivity/slice';
import { selectPendingRatings } from './selectors';
import { advanceCursor, type SyncSession } from './syncSession';

/** Encoding a full file, and storing its records as synced, would each delay a tap. */
const RECORDS_PER_PUSH = MAX_RECORDS_PER_FILE / 2;

/** Pushes the records that are pending now. One that changes during the push stays pending. */
export async function pushPendingRatings(session: SyncSession): Promise<void> {
    const { dispatch, getState } = session;
    const chunks = splitIntoChunks(selectPendingRatings(getState()), RECORDS_PER_PUSH);
    if (chunks.length === 0) {
        return;
    }

    const cloudStore = await session.openStore();
    for (const [chunkIndex, chunk] of chunks.entries()) {
        if (chunks.length > 1) {
            await yieldToEventLoop();
            dispatch(syncProgressed({ phase: 'upload', fraction: chunkIndex / chunks.length }));
        }
        advanceCursor(session, await cloudStore.pushRatings(chunk));
        const { ratings } = getState();
        const unchangedRatings = chunk.filter((rating) => getEntry(ratings, rating.trackId) === rating);
        dispatch(syncStatesChanged(unchangedRatings.map((rating) => ({ ...rating, syncState: 'synced' }))));
    }
    dispatch(pushSucceeded(Date.now()));
}

import { yieldToEventLoop } from '@/domain/async/processInChunks';
import { splitByShard } from '@/domain/collections/splitByShard';
import { flushStorage } from '../storage/thunks';
import type { AppThunk } from '../types';

/** `processInChunks` for work that changes ratings. Each shard is copied and written once. */
export function changeRatingsInChunks<Item>(
    items: readonly Item[],
    getRatingKey: (item: Item) => string,
    changeChunk: (chunk: Item[]) => void,
): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const chunks = await splitByShard(getState().ratings, items, getRatingKey);
        for (const [chunkIndex, chunk] of chunks.entries()) {
            if (chunkIndex > 0) {
                // Chunks that piled up behind a slow write would be serialized in one long task.
                await Promise.all([dispatch(flushStorage()), yieldToEventLoop()]);
            }
            changeChunk(chunk);
        }
    };
}

import { yieldToEventLoop } from '@/domain/async/processInChunks';
import { splitIntoChunks } from '@/domain/collections/arrays';
import { splitByShard } from '@/domain/collections/splitByShard';
import { flushStorage } from '../storage/thunks';
import type { AppThunk } from '../types';

/** Up to this many items, as in the Undo of a tap, change synchronously. */
const MAX_IMMEDIATE_ITEM_COUNT = 4;

/** `processInChunks` for work that changes ratings. Each shard is copied and written once. */
export function changeRatingsInChunks<Item>(
    items: readonly Item[],
    getRatingKey: (item: Item) => string,
    changeChunk: (chunk: Item[]) => void,
): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const chunks =
            items.length <= MAX_IMMEDIATE_ITEM_COUNT
                ? splitIntoChunks(items, MAX_IMMEDIATE_ITEM_COUNT)
                : await splitByShard(getState().ratings, items, getRatingKey);
        for (const [chunkIndex, chunk] of chunks.entries()) {
            if (chunkIndex > 0) {
                // Chunks that piled up behind a slow write would be serialized in one long task.
                await Promise.all([dispatch(flushStorage()), yieldToEventLoop()]);
            }
            changeChunk(chunk);
        }
    };
}

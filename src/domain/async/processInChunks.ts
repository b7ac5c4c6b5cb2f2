import { sleep } from './sleep';

const DEFAULT_CHUNK_SIZE = 2000;

/** Lets pending touches and renders run. */
export function yieldToEventLoop(): Promise<void> {
    return sleep(0);
}

/** Passes `items` to `processChunk` a few at a time, so that long work never delays a tap. */
export async function processInChunks<Item>(
    items: readonly Item[],
    processChunk: (chunk: Item[]) => void,
    chunkSize = DEFAULT_CHUNK_SIZE,
): Promise<void> {
    for (let start = 0; start < items.length; start += chunkSize) {
        if (start > 0) {
            await yieldToEventLoop();
        }
        processChunk(items.slice(start, start + chunkSize));
    }
}

import { processInChunks } from '../async/processInChunks';
import { groupItems } from './arrays';

/** `groupItems` for a long list: it yields to the event loop between chunks. */
export async function groupInChunks<Item, Key>(
    items: readonly Item[],
    getKey: (item: Item) => Key,
    chunkSize?: number,
): Promise<Map<Key, Item[]>> {
    const groups = new Map<Key, Item[]>();
    await processInChunks(items, (chunk) => groupItems(chunk, getKey, groups), chunkSize);
    return groups;
}

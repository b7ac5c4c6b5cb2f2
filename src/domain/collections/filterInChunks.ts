import { processInChunks } from '../async/processInChunks';

/** `filter` for a long list: it yields to the event loop between chunks. */
export async function filterInChunks<Item>(
    items: readonly Item[],
    isKept: (item: Item) => boolean,
): Promise<Item[]> {
    const keptItems: Item[] = [];
    await processInChunks(items, (chunk) => keptItems.push(...chunk.filter(isKept)));
    return keptItems;
}

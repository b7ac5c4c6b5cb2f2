import { groupInChunks } from './groupInChunks';
import { getShardIndex, type ShardedMap } from './shardedMap';

/** Counts both the items and the entries that their shards hold already. */
const ENTRIES_PER_CHUNK = 750;

/**
 * Splits `items` into chunks that each touch a few shards of `map`, and no shard twice. A chunk in any other
 * order would touch nearly every shard, and so copy and store the whole map.
 */
export async function splitByShard<Item>(
    map: ShardedMap<unknown>,
    items: readonly Item[],
    getKey: (item: Item) => string,
): Promise<Item[][]> {
    const itemsByShard = await groupInChunks(items, (item) => getShardIndex(getKey(item)));
    const chunks: Item[][] = [];
    let chunk: Item[] = [];
    let entryCount = Infinity;
    itemsByShard.forEach((shardItems, shardIndex) => {
        if (entryCount >= ENTRIES_PER_CHUNK) {
            chunk = [];
            chunks.push(chunk);
            entryCount = 0;
        }
        shardItems.forEach((item) => chunk.push(item));
        entryCount += shardItems.length + Object.keys(map[shardIndex] ?? {}).length;
    });
    return chunks;
}

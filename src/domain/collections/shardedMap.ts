import { hashText } from '../text/hashText';

/** Stored rows depend on it. A shard of 100,000 ratings takes under 100 KB. */
const SHARD_COUNT = 512;

type Shard<Value> = Record<string, Value>;

/**
 * An immutable map, split by key hash. Changing an entry copies one shard, and storage rewrites that one
 * row, so the cost of a change barely depends on the size of the map.
 */
export type ShardedMap<Value> = Readonly<Record<string, Readonly<Shard<Value>>>>;

/** A key and its new value. `undefined` deletes the entry. */
export type EntryUpdate<Value> = readonly [key: string, value: Value | undefined];

const lastLookup = { key: '', shardIndex: hashText('') % SHARD_COUNT };

/** Remembers the last key, because one rating is looked up in several maps in a row. */
export function getShardIndex(key: string): number {
    if (key !== lastLookup.key) {
        lastLookup.key = key;
        lastLookup.shardIndex = hashText(key) % SHARD_COUNT;
    }
    return lastLookup.shardIndex;
}

export function getEntry<Value>(map: ShardedMap<Value>, key: string): Value | undefined {
    return map[getShardIndex(key)]?.[key];
}

/** Returns a map with `updates` applied, which shares every other shard with `map`. */
export function updateEntries<Value>(
    map: ShardedMap<Value>,
    updates: readonly EntryUpdate<Value>[],
): ShardedMap<Value> {
    if (updates.length === 0) {
        return map;
    }
    const changedShards: Record<string, Shard<Value>> = {};
    for (const [key, value] of updates) {
        const shardIndex = getShardIndex(key);
        const shard = (changedShards[shardIndex] ??= { ...map[shardIndex] });
        if (value === undefined) {
            delete shard[key];
        } else {
            shard[key] = value;
        }
    }
    return { ...map, ...changedShards };
}

export function listValues<Value>(map: ShardedMap<Value>): Value[] {
    return Object.values(map).flatMap((shard) => Object.values(shard));
}

export function listEntries<Value>(map: ShardedMap<Value>): [string, Value][] {
    return Object.values(map).flatMap((shard) => Object.entries(shard));
}

/** Lists the keys that were added, replaced or deleted. Reads only the shards that differ. */
export function listChangedKeys<Value>(previous: ShardedMap<Value>, current: ShardedMap<Value>): string[] {
    return Object.keys({ ...previous, ...current })
        .filter((shardName) => previous[shardName] !== current[shardName])
        .flatMap((shardName) => {
            const previousShard = previous[shardName] ?? {};
            const currentShard = current[shardName] ?? {};
            return [
                ...Object.keys(currentShard).filter((key) => previousShard[key] !== currentShard[key]),
                ...Object.keys(previousShard).filter((key) => !(key in currentShard)),
            ];
        });
}

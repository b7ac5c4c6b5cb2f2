import { getShardIndex, updateEntries } from './shardedMap';
import { splitByShard } from './splitByShard';

const keys = Array.from({ length: 20_000 }, (_, index) => `key ${index}`);
const getKey = (key: string) => key;

test('each item is in exactly one chunk', async () => {
    const chunks = await splitByShard({}, keys, getKey);

    expect(chunks.flat().sort()).toEqual(keys.slice().sort());
});

test('no two chunks touch the same shard', async () => {
    const chunks = await splitByShard({}, keys, getKey);

    const touchedShards = chunks.flatMap((chunk) => Array.from(new Set(chunk.map(getShardIndex))));
    expect(chunks.length).toBeGreaterThan(1);
    expect(touchedShards).toHaveLength(new Set(touchedShards).size);
});

test('a few items of an empty map are one chunk', async () => {
    expect(await splitByShard({}, keys.slice(0, 100), getKey)).toHaveLength(1);
});

test('a few items of a large map are several chunks', async () => {
    const map = updateEntries(
        {},
        keys.map((key) => [key, true]),
    );

    expect((await splitByShard(map, keys.slice(0, 100), getKey)).length).toBeGreaterThan(1);
});

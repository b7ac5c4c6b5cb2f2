import { hasSameItems, splitIntoChunks } from '@/domain/collections/arrays';

/**
 * The storage format. `state[slice][entry]` is the JSON row `slice/entry`. An array is split into the rows
 * `slice/entry/0`, `slice/entry/1` and so on, because Android reads no value above about 2 MB. Its last
 * chunk is never full, which marks the end: chunks left over from a longer array are ignored.
 */
export type StoredState = Record<string, StoredSlice>;
type StoredSlice = Record<string, unknown>;

export interface RowChanges {
    writtenRows: Record<string, string>;
    removedKeys: string[];
}

const ITEMS_PER_CHUNK = 250;

function splitEntry(rowKey: string, value: unknown): Map<string, unknown> {
    if (!Array.isArray(value)) {
        return new Map(value === undefined ? [] : [[rowKey, value]]);
    }
    const chunks = splitIntoChunks(value, ITEMS_PER_CHUNK);
    if (value.length % ITEMS_PER_CHUNK === 0) {
        chunks.push([]);
    }
    return new Map(chunks.map((chunk, chunkIndex) => [`${rowKey}/${chunkIndex}`, chunk]));
}

function isSameRow(left: unknown, right: unknown): boolean {
    return left === right || (Array.isArray(left) && Array.isArray(right) && hasSameItems(left, right));
}

function listChangedProperties<Value>(
    previous: Record<string, Value>,
    current: Record<string, Value>,
): string[] {
    return Object.keys({ ...previous, ...current }).filter((key) => previous[key] !== current[key]);
}

/** Lists the rows that differ between two states, comparing by reference. */
export function diffRows(previous: StoredState, current: StoredState): RowChanges {
    const changes: RowChanges = { writtenRows: {}, removedKeys: [] };
    for (const sliceName of listChangedProperties(previous, current)) {
        const previousSlice = previous[sliceName] ?? {};
        const currentSlice = current[sliceName] ?? {};
        for (const entryKey of listChangedProperties(previousSlice, currentSlice)) {
            const rowKey = `${sliceName}/${encodeURIComponent(entryKey)}`;
            const previousRows = splitEntry(rowKey, previousSlice[entryKey]);
            const currentRows = splitEntry(rowKey, currentSlice[entryKey]);
            for (const [key, value] of currentRows) {
                if (!isSameRow(previousRows.get(key), value)) {
                    changes.writtenRows[key] = JSON.stringify(value);
                }
            }
            changes.removedKeys.push(...[...previousRows.keys()].filter((key) => !currentRows.has(key)));
        }
    }
    return changes;
}

function parseRowKey(key: string): { sliceName: string; entryKey: string; chunkIndex: string | undefined } {
    const [sliceName = '', encodedEntryKey = '', chunkIndex] = key.split('/');
    return { sliceName, entryKey: decodeURIComponent(encodedEntryKey), chunkIndex };
}

function joinChunks(chunks: (unknown[] | undefined)[]): unknown[] {
    const lastIndex = chunks.findIndex((chunk) => chunk !== undefined && chunk.length < ITEMS_PER_CHUNK);
    return (lastIndex === -1 ? chunks : chunks.slice(0, lastIndex + 1)).flat();
}

/** Rebuilds a state from parsed rows. A missing chunk loses only its own items. */
export function joinRows(rows: Map<string, unknown>): StoredState {
    const state: StoredState = {};
    for (const [key, value] of rows) {
        const { sliceName, entryKey, chunkIndex } = parseRowKey(key);
        const slice = (state[sliceName] ??= {});
        if (chunkIndex === undefined) {
            slice[entryKey] = value;
        } else {
            const chunks = (slice[entryKey] ??= []) as unknown[];
            chunks[Number(chunkIndex)] = value;
        }
    }
    for (const slice of Object.values(state)) {
        for (const [entryKey, value] of Object.entries(slice)) {
            // Immer skips frozen values; otherwise it would deep-freeze every row on the first change.
            slice[entryKey] = Object.freeze(Array.isArray(value) ? joinChunks(value) : value);
        }
    }
    return state;
}

/** Returns `state` without the entries that the rows `keys` belong to. */
export function omitEntries(state: StoredState, keys: string[]): StoredState {
    return keys
        .map(parseRowKey)
        .reduce(
            (rest, { sliceName, entryKey }) => ({
                ...rest,
                [sliceName]: { ...rest[sliceName], [entryKey]: undefined },
            }),
            state,
        );
}

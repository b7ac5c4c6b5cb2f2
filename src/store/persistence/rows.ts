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

export interface RowKey {
    sliceName: string;
    entryKey: string;
    chunkIndex: number | undefined;
}

const ITEMS_PER_CHUNK = 250;
const ROW_KEY = /^(\w+)\/([^/]*)(?:\/(\d{1,6}))?$/;

function formatRowKey(sliceName: string, entryKey: string): string {
    return `${sliceName}/${encodeURIComponent(entryKey)}`;
}

function listRowKeys(entryRowKey: string, value: unknown): string[] {
    if (!Array.isArray(value)) {
        return value === undefined ? [] : [entryRowKey];
    }
    const chunkCount = Math.floor(value.length / ITEMS_PER_CHUNK) + 1;
    return Array.from({ length: chunkCount }, (_, chunkIndex) => `${entryRowKey}/${chunkIndex}`);
}

/** Compares in place, because each step of a large import appends to an array of up to 200,000 items. */
function hasSameChunk(previous: unknown, current: unknown[], start: number): boolean {
    if (!Array.isArray(previous) || start > previous.length) {
        return false;
    }
    const end = Math.min(start + ITEMS_PER_CHUNK, Math.max(previous.length, current.length));
    for (let index = start; index < end; index++) {
        if (previous[index] !== current[index]) {
            return false;
        }
    }
    return true;
}

/** Adds the rows of one changed entry to `changes`. */
function diffEntry(changes: RowChanges, entryRowKey: string, previous: unknown, current: unknown): void {
    const currentKeys = listRowKeys(entryRowKey, current);
    currentKeys.forEach((key, chunkIndex) => {
        const start = chunkIndex * ITEMS_PER_CHUNK;
        if (!Array.isArray(current)) {
            changes.writtenRows[key] = JSON.stringify(current);
        } else if (!hasSameChunk(previous, current, start)) {
            changes.writtenRows[key] = JSON.stringify(current.slice(start, start + ITEMS_PER_CHUNK));
        }
    });
    const keptKeys = new Set(currentKeys);
    changes.removedKeys.push(...listRowKeys(entryRowKey, previous).filter((key) => !keptKeys.has(key)));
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
            const rowKey = formatRowKey(sliceName, entryKey);
            diffEntry(changes, rowKey, previousSlice[entryKey], currentSlice[entryKey]);
        }
    }
    return changes;
}

/** Throws if `key` is not the key of a row. */
export function parseRowKey(key: string): RowKey {
    const [, sliceName, encodedEntryKey = '', chunkIndex] = ROW_KEY.exec(key) ?? [];
    if (sliceName === undefined) {
        throw new Error(`Malformed row key ${key}`);
    }
    return {
        sliceName,
        entryKey: decodeURIComponent(encodedEntryKey),
        chunkIndex: chunkIndex === undefined ? undefined : Number(chunkIndex),
    };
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
            chunks[chunkIndex] = value;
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

/** Tells whether the row `key` is a chunk past the end of its array in `state`. */
export function isLeftoverChunk(state: StoredState, key: string): boolean {
    const { sliceName, entryKey, chunkIndex = 0 } = parseRowKey(key);
    const value = state[sliceName]?.[entryKey];
    return Array.isArray(value) && chunkIndex * ITEMS_PER_CHUNK > value.length;
}

/** Returns `state` without the entries that the rows `keys` belong to. The keys may be malformed. */
export function omitEntries(state: StoredState, keys: string[]): StoredState {
    const omittedKeys = new Set(keys.map((key) => key.split('/', 2).join('/')));
    const slices = Object.entries(state).map(([sliceName, slice]) => {
        const entries = Object.entries(slice).filter(
            ([entryKey]) => !omittedKeys.has(formatRowKey(sliceName, entryKey)),
        );
        return [sliceName, Object.fromEntries(entries)];
    });
    return Object.fromEntries(slices);
}

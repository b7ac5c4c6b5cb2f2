import { splitIntoChunks } from '@/domain/collections/arrays';
import { hashText } from '@/domain/text/hashText';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { getStoredVersion, isVersionKey } from './migrations';
import { isLeftoverChunk, joinRows, omitEntries, parseRowKey, type RowKey, type StoredState } from './rows';

/** On Android, `getMany` is one SQL query with one parameter per key. */
const KEYS_PER_READ = 64;

const QUARANTINE_PREFIX = 'corrupt/';

/** Returns `value` itself if it is valid, else its valid part, or `undefined` if it has none. */
export type SalvageRow = (rowKey: RowKey, value: unknown) => unknown;

export interface StoredContents {
    version: number;
    state: StoredState;
    /** `state` without the entries that had a corrupt row, which have to be written again whole. */
    intactState: StoredState;
    /** The text of each corrupt row, under the key that is to keep it. */
    quarantinedRows: Map<string, string>;
    /** The keys of corrupt rows, and of the chunks that an interrupted write left behind. */
    obsoleteKeys: string[];
}

interface ReadOptions {
    currentVersion: number;
    /** Applies to storage of `currentVersion` only. */
    salvageRow: SalvageRow;
}

function parseRow(key: string, text: string, salvageRow: SalvageRow): { value: unknown; isIntact: boolean } {
    try {
        const rowKey = parseRowKey(key);
        const parsedValue: unknown = JSON.parse(text);
        const matchesKey = Array.isArray(parsedValue) === (rowKey.chunkIndex !== undefined);
        const value = matchesKey ? salvageRow(rowKey, parsedValue) : undefined;
        return { value, isIntact: value === parsedValue };
    } catch {
        return { value: undefined, isIntact: false };
    }
}

const acceptRow: SalvageRow = (_rowKey, value) => value;

/** Reads every row. Rejects if any read fails, so that missing data never passes for an empty state. */
export async function readStoredState(
    storage: KeyValueStorage,
    { currentVersion, salvageRow }: ReadOptions,
): Promise<StoredContents> {
    const keys = (await storage.getAllKeys()).filter((key) => !key.startsWith(QUARANTINE_PREFIX));
    const version = getStoredVersion(keys);
    const rows = new Map<string, unknown>();
    const quarantinedRows = new Map<string, string>();
    const corruptKeys: string[] = [];

    for (const batchKeys of splitIntoChunks(keys, KEYS_PER_READ)) {
        const texts = await storage.getMany(batchKeys);
        for (const key of batchKeys) {
            const text = texts[key];
            if (typeof text !== 'string') {
                throw new Error(`Storage lists the key ${key} but returned no value for it`);
            }
            const hasKnownShape = version === currentVersion && !isVersionKey(key);
            const { value, isIntact } = parseRow(key, text, hasKnownShape ? salvageRow : acceptRow);
            if (value !== undefined) {
                rows.set(key, value);
            }
            if (!isIntact) {
                quarantinedRows.set(`${QUARANTINE_PREFIX}${hashText(text)}/${key}`, text);
                corruptKeys.push(key);
            }
        }
    }

    const state = joinRows(rows);
    const obsoleteKeys = corruptKeys.concat([...rows.keys()].filter((key) => isLeftoverChunk(state, key)));
    return { version, state, intactState: omitEntries(state, corruptKeys), quarantinedRows, obsoleteKeys };
}

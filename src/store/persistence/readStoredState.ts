import { splitIntoChunks } from '@/domain/collections/arrays';
import { hashText } from '@/domain/text/hashText';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { joinRows, type StoredState } from './rows';

/** On Android, `getMany` is one SQL query with one parameter per key. */
const KEYS_PER_READ = 64;

export const QUARANTINE_PREFIX = 'corrupt/';

export interface StoredContents {
    state: StoredState;
    /** The keys of rows that did not parse. Each has a copy under `QUARANTINE_PREFIX`. */
    corruptKeys: string[];
}

/** Reads every row. Rejects if any read fails, so that missing data never passes for an empty state. */
export async function readStoredState(storage: KeyValueStorage): Promise<StoredContents> {
    const keys = (await storage.getAllKeys()).filter((key) => !key.startsWith(QUARANTINE_PREFIX));
    const rows = new Map<string, unknown>();
    const corruptKeys: string[] = [];

    for (const batchKeys of splitIntoChunks(keys, KEYS_PER_READ)) {
        const texts = await storage.getMany(batchKeys);
        for (const key of batchKeys) {
            const text = texts[key];
            if (typeof text !== 'string') {
                throw new Error(`Storage lists the key ${key} but returned no value for it`);
            }
            try {
                rows.set(key, JSON.parse(text));
            } catch {
                await storage.setMany({ [`${QUARANTINE_PREFIX}${hashText(text)}/${key}`]: text });
                corruptKeys.push(key);
            }
        }
    }
    return { state: joinRows(rows), corruptKeys };
}

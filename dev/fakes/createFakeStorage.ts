import { sleep } from '@/domain/async/sleep';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

/** Android's cursor window. A larger value can be written but not read. */
const MAX_READABLE_LENGTH = 2 * 1024 * 1024;

export interface StorageFaults {
    failsReads: boolean;
    failsWrites: boolean;
    readDelayMs: number;
}

export interface FakeStorage extends KeyValueStorage {
    faults: StorageFaults;
}

function createMemoryStorage(): KeyValueStorage {
    const rows = new Map<string, string>();

    function readRow(key: string): string | null {
        const text = rows.get(key) ?? null;
        if (text !== null && text.length > MAX_READABLE_LENGTH) {
            throw new Error(`Row ${key} has ${text.length} characters, more than the cursor window holds`);
        }
        return text;
    }

    return {
        getAllKeys: async () => [...rows.keys()],
        getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, readRow(key)])),
        setMany: async (entries) => Object.entries(entries).forEach(([key, text]) => rows.set(key, text)),
        removeMany: async (keys) => keys.forEach((key) => rows.delete(key)),
    };
}

/** Adds switchable faults to `storage`. */
export function createFakeStorage(storage = createMemoryStorage()): FakeStorage {
    const faults: StorageFaults = { failsReads: false, failsWrites: false, readDelayMs: 0 };
    const rejectWrite = () => Promise.reject(new Error('SQLITE_FULL: database or disk is full'));
    return {
        faults,
        getAllKeys: () => storage.getAllKeys(),
        async getMany(keys) {
            if (faults.readDelayMs > 0) {
                await sleep(faults.readDelayMs);
            }
            if (faults.failsReads) {
                throw new Error('SQLITE_IOERR: disk I/O error');
            }
            return storage.getMany(keys);
        },
        setMany: (entries) => (faults.failsWrites ? rejectWrite() : storage.setMany(entries)),
        removeMany: (keys) => (faults.failsWrites ? rejectWrite() : storage.removeMany(keys)),
    };
}

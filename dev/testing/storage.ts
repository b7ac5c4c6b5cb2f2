import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import type { TestDevice } from './createTestDevice';

export async function readAllRows(storage: KeyValueStorage): Promise<Record<string, string | null>> {
    return storage.getMany(await storage.getAllKeys());
}

/** Truncates every row whose key starts with `keyPrefix`. */
export async function corruptRows({ services: { storage } }: TestDevice, keyPrefix: string): Promise<void> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    if (keys.length === 0) {
        throw new Error(`No row has the keyPrefix ${keyPrefix}`);
    }
    await storage.setMany(Object.fromEntries(keys.map((key) => [key, '{"trunc'])));
}

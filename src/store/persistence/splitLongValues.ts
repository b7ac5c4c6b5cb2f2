import { takeTextPrefix } from '@/domain/text/truncateText';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

/** In UTF-16 code units: at most 1.5 MB of UTF-8. Android writes a value above 2 MB, but cannot read it. */
const MAX_PART_LENGTH = 500_000;

const CONTINUATION_KEY = /^(.*)#(\d{1,4})$/;

function splitText(text: string): string[] {
    if (text.length <= MAX_PART_LENGTH) {
        return [text];
    }
    const part = takeTextPrefix(text, MAX_PART_LENGTH);
    return [part, ...splitText(text.slice(part.length))];
}

/**
 * Continues a long value under `key#1`, `key#2` and so on, so that no input can make storage unreadable.
 * `getAllKeys` finds the continuations, and so must be the first call.
 */
export function splitLongValues(storage: KeyValueStorage): KeyValueStorage {
    const partCounts = new Map<string, number>();

    function recordPartCount(key: string, partCount: number): void {
        if (partCount > (partCounts.get(key) ?? 1)) {
            partCounts.set(key, partCount);
        }
    }

    function listPartKeys(key: string): string[] {
        const length = partCounts.get(key) ?? 1;
        return Array.from({ length }, (_, index) => (index === 0 ? key : `${key}#${index}`));
    }

    return {
        async getAllKeys() {
            const keys: string[] = [];
            for (const storedKey of await storage.getAllKeys()) {
                const [, key, partIndex] = CONTINUATION_KEY.exec(storedKey) ?? [];
                if (key === undefined) {
                    keys.push(storedKey);
                } else {
                    recordPartCount(key, Number(partIndex) + 1);
                }
            }
            return keys;
        },
        async getMany(keys) {
            const texts = await storage.getMany(keys.flatMap(listPartKeys));
            const joinParts = (key: string) =>
                listPartKeys(key)
                    .map((partKey) => texts[partKey])
                    .join('');
            return Object.fromEntries(
                keys.map((key) => [key, partCounts.has(key) ? joinParts(key) : (texts[key] ?? null)]),
            );
        },
        setMany(entries) {
            const partEntries = Object.entries(entries).flatMap(([key, text]) => {
                const parts = splitText(text);
                recordPartCount(key, parts.length);
                // Emptying the parts of a longer value, unlike removing them, is in the same transaction.
                return listPartKeys(key).map((partKey, index) => [partKey, parts[index] ?? '']);
            });
            return storage.setMany(Object.fromEntries(partEntries));
        },
        removeMany: (keys) => storage.removeMany(keys.flatMap(listPartKeys)),
    };
}

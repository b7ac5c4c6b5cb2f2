import { splitIntoChunks } from '../collections/arrays';
import { createId } from '../ids/createId';
import { isPortableRating, toPortableRating } from '../ratings/portableRating';
import type { Rating } from '../ratings/rating';
import { encodeText } from '../text/encodeText';

const FORMAT_NAME = 'starling-sync';
const FORMAT_VERSION = 1;

export const MAX_RECORDS_PER_FILE = 2000;
export const MAX_SYNC_FILE_SIZE = 16_000_000;

/** Also matches a provider's renamed copy, such as `<deviceId>-<id> (1).json`. */
const SYNC_FILE_NAME = /^\w+-[a-z\d]{12}\b.*\.json$/;

export type SyncFileStatus = 'valid' | 'malformed' | 'oversized' | 'newerVersion';

export interface DecodedSyncFile {
    status: SyncFileStatus;
    /** Empty unless the whole file is valid. */
    ratings: Rating[];
}

export interface EncodedSyncFile {
    name: string;
    text: string;
    /** In bytes. */
    size: number;
    recordCount: number;
}

export function isSyncFileName(name: string): boolean {
    return SYNC_FILE_NAME.test(name);
}

export function isFileOfDevice(name: string, deviceId: string): boolean {
    return name.startsWith(`${deviceId}-`);
}

/** Encodes `ratings` as new files of `deviceId`, each within both limits. */
export function encodeSyncFiles(
    ratings: readonly Rating[],
    deviceId: string,
    recordsPerFile = MAX_RECORDS_PER_FILE,
): EncodedSyncFile[] {
    return splitIntoChunks(ratings, recordsPerFile).flatMap((chunk) => {
        const content = {
            format: FORMAT_NAME,
            version: FORMAT_VERSION,
            ratings: chunk.map(toPortableRating),
        };
        const text = JSON.stringify(content);
        const size = encodeText(text).length;
        return size > MAX_SYNC_FILE_SIZE && chunk.length > 1
            ? encodeSyncFiles(chunk, deviceId, Math.ceil(chunk.length / 2))
            : [{ name: `${deviceId}-${createId()}.json`, text, size, recordCount: chunk.length }];
    });
}

function parseContent(text: string): { format?: unknown; version?: unknown; ratings?: unknown } {
    try {
        return JSON.parse(text) ?? {};
    } catch {
        return {};
    }
}

export function decodeSyncFile(text: string): DecodedSyncFile {
    if (text.length > MAX_SYNC_FILE_SIZE) {
        return { status: 'oversized', ratings: [] };
    }
    const { format, version, ratings } = parseContent(text);
    if (format === FORMAT_NAME && typeof version === 'number' && version > FORMAT_VERSION) {
        return { status: 'newerVersion', ratings: [] };
    }
    const hasValidHeader = format === FORMAT_NAME && version === FORMAT_VERSION;
    if (!hasValidHeader || !Array.isArray(ratings) || !ratings.every(isPortableRating)) {
        return { status: 'malformed', ratings: [] };
    }
    return { status: 'valid', ratings: ratings.map((rating) => ({ ...rating, syncState: 'synced' })) };
}

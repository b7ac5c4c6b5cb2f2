import { readAudioMetadata } from '@/domain/audio/readAudioMetadata';
import { encodeBackup } from '@/domain/backup/encodeBackup';
import { readBackup } from '@/domain/backup/readBackup';
import { parseRatingEvent } from '@/domain/companion/ratingEvent';
import { hashBytes } from '@/domain/files/hashBytes';
import { readAllBytes, type ReadableFile } from '@/domain/files/readableFile';
import { parseLrc } from '@/domain/lyrics/parseLrc';
import { readLrcText } from '@/domain/lyrics/readLrcText';
import { encodeRatingsCsv } from '@/domain/ratingsFile/encodeRatingsCsv';
import { readRatingsFile } from '@/domain/ratingsFile/readRatingsFile';
import { readShareFile } from '@/domain/sharing/decodeShare';
import { createShareLink, readShareLink } from '@/domain/sharing/shareLink';
import { decodeSyncFile, encodeSyncFiles } from '@/domain/sync/syncFile';
import { decodeText } from '@/domain/text/decodeText';
import { createReadableFile } from '../../dev/fakes/createReadableFile';

export type Outcome = { result: unknown } | { errorName: string };

async function readText(file: ReadableFile): Promise<string> {
    return decodeText(await readAllBytes(file));
}

async function reencodeBackup(file: ReadableFile) {
    const backup = await readBackup(file);
    return {
        backup,
        backupChunks: [...encodeBackup(backup)],
        csvChunks: [...encodeRatingsCsv(backup.ratings)],
    };
}

async function reencodeShareLink(file: ReadableFile) {
    const share = await readShareLink(await readText(file));
    return { share, link: await createShareLink(share) };
}

async function reencodeSyncFile(file: ReadableFile) {
    const { status, ratings } = decodeSyncFile(await readText(file));
    return { status, ratings, texts: encodeSyncFiles(ratings, 'phone').map(({ text }) => text) };
}

/** Each key is a prefix of paths in dev/fixtures. The app's own formats are also written again. */
export const FIXTURE_READERS: Record<string, (file: ReadableFile) => Promise<unknown>> = {
    'audio/': readAudioMetadata,
    'companion/events/': async (file) => parseRatingEvent(await readText(file)),
    'formats/backup-v1.starlingbackup': reencodeBackup,
    'formats/share-v1.starling': readShareFile,
    'formats/share-v1.txt': reencodeShareLink,
    'formats/sync-v1.json': reencodeSyncFile,
    'lrc/': async (file) => parseLrc(await readLrcText(file)),
    'ratings/': readRatingsFile,
};

export function findReader(fixturePath: string) {
    return Object.entries(FIXTURE_READERS).find(([prefix]) => fixturePath.startsWith(prefix))?.[1];
}

function replaceBytesWithHash(_key: string, value: unknown): unknown {
    return value instanceof Uint8Array ? hashBytes(value) : value;
}

/** Resolves with a JSON value. It omits an error's message, whose wording depends on the engine. */
export async function computeOutcome(fixturePath: string, bytes: Uint8Array): Promise<Outcome> {
    try {
        const result = await findReader(fixturePath)?.(createReadableFile(fixturePath, bytes));
        return { result: JSON.parse(JSON.stringify(result, replaceBytesWithHash)) };
    } catch (error) {
        return { errorName: (error as Error).name };
    }
}

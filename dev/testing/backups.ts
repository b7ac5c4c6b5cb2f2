import { gunzipSync, gzipSync } from 'fflate';
import type { Backup } from '@/domain/backup/backup';
import { encodeBackup } from '@/domain/backup/encodeBackup';
import { concatenateBytes } from '@/domain/files/concatenateBytes';
import type { FileChunk } from '@/domain/files/fileChunks';
import { decodeText } from '@/domain/text/decodeText';
import { encodeText } from '@/domain/text/encodeText';
import { SETTLE_MS, type TestDevice } from './createTestDevice';
import { readFixture } from './fixtures';

/** Rates "Canopy" and "Lichen" by Test Artist, and has one item of every other kind. */
export const SAMPLE_BACKUP = {
    name: 'backup-v1.starlingbackup',
    bytes: readFixture('formats', 'backup-v1.starlingbackup'),
};

export function joinFileChunks(chunks: Iterable<FileChunk>): Uint8Array {
    return concatenateBytes(Array.from(chunks, ({ bytes }) => bytes));
}

export function encodeBackupFile(backup: Backup): Uint8Array {
    return joinFileChunks(encodeBackup(backup));
}

/** Returns the sample backup with the first `searchText` of its content replaced. */
export function editSampleBackup(searchText: string, replacement: string): Uint8Array {
    const content = decodeText(gunzipSync(SAMPLE_BACKUP.bytes));
    return gzipSync(encodeText(content.replace(searchText, replacement)));
}

/** Advances the fake timers that `task` yields to, and returns its result. */
export async function settleTask<Result>(task: Promise<Result>): Promise<Result> {
    const [result] = await Promise.all([task, jest.advanceTimersByTimeAsync(SETTLE_MS)]);
    return result;
}

export function getLastSharedFile({ services }: TestDevice) {
    const file = services.shareSheet.getLastShare()?.files[0];
    if (!file) {
        throw new Error('The share sheet has received no file');
    }
    return file;
}

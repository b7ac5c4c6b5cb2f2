import { yieldToEventLoop } from '@/domain/async/processInChunks';
import { mergeIntoIndex } from '@/domain/sync/ratingIndex';
import { getSyncProblem } from '@/domain/sync/SyncError';
import { decodeSyncFile, MAX_SYNC_FILE_SIZE, type DecodedSyncFile } from '@/domain/sync/syncFile';
import type { PullResult } from './CloudStore';
import type { SyncDirectory, SyncDirectoryEntry } from './SyncDirectory';

/** Resolves with `null` if the file is gone, as after a compaction since the listing. */
async function readSyncFile(
    directory: SyncDirectory,
    { name, size }: SyncDirectoryEntry,
): Promise<DecodedSyncFile | null> {
    if (size > MAX_SYNC_FILE_SIZE) {
        return { status: 'oversized', ratings: [] };
    }
    const text = await directory.readFile(name);
    return text === null ? null : decodeSyncFile(text);
}

/** Reads and merges `files`. No file blocks another: it rejects only if the location is unreachable. */
export async function readSyncFiles(
    directory: SyncDirectory,
    files: readonly SyncDirectoryEntry[],
    onProgress?: (fraction: number) => void,
): Promise<PullResult> {
    const result: PullResult = {
        ratings: new Map(),
        cursorChange: { addedEntries: [], removedNames: [] },
        readErrors: [],
    };
    for (const [fileIndex, { name, size }] of files.entries()) {
        if (fileIndex > 0) {
            await yieldToEventLoop();
        }
        try {
            const decoded = await readSyncFile(directory, { name, size });
            if (decoded) {
                mergeIntoIndex(result.ratings, decoded.ratings);
                result.cursorChange.addedEntries.push({ name, size, status: decoded.status });
            }
        } catch (error) {
            if (getSyncProblem(error) === 'unreachable') {
                throw error;
            }
            result.readErrors.push(error);
        }
        onProgress?.((fileIndex + 1) / files.length);
    }
    return result;
}

import { yieldToEventLoop } from '@/domain/async/processInChunks';
import type { Rating } from '@/domain/ratings/rating';
import { mergeIntoIndex } from '@/domain/sync/ratingIndex';
import type { CursorEntry } from '@/domain/sync/syncCursor';
import { getSyncProblem } from '@/domain/sync/SyncError';
import { decodeSyncFile, MAX_SYNC_FILE_SIZE } from '@/domain/sync/syncFile';
import { encodeText } from '@/domain/text/encodeText';
import type { PullResult } from './CloudStore';
import type { SyncDirectory, SyncDirectoryEntry } from './SyncDirectory';

/** Resolves with `null` if the file is gone, as after a compaction since the listing. */
async function readSyncFile(
    directory: SyncDirectory,
    { name, size }: SyncDirectoryEntry,
): Promise<{ entry: CursorEntry; ratings: Rating[] } | null> {
    if (size > MAX_SYNC_FILE_SIZE) {
        return { entry: { name, size, recordCount: 0, status: 'oversized' }, ratings: [] };
    }
    const text = await directory.readFile(name);
    if (text === null) {
        return null;
    }
    const { status, ratings } = decodeSyncFile(text);
    // A partial download or a login page differs from the listed size, so the next pull reads the file again.
    const recordedSize = status === 'malformed' ? encodeText(text).length : size;
    return { entry: { name, size: recordedSize, recordCount: ratings.length, status }, ratings };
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
    for (const [fileIndex, file] of files.entries()) {
        if (fileIndex > 0) {
            await yieldToEventLoop();
        }
        try {
            const content = await readSyncFile(directory, file);
            if (content) {
                mergeIntoIndex(result.ratings, content.ratings);
                result.cursorChange.addedEntries.push(content.entry);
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

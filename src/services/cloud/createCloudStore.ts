import {
    listCompactableFiles,
    type CursorChange,
    type CursorEntry,
    type SyncCursor,
} from '@/domain/sync/syncCursor';
import { getSyncProblem, SyncError } from '@/domain/sync/SyncError';
import { encodeSyncFiles, isSyncFileName, type EncodedSyncFile } from '@/domain/sync/syncFile';
import { addRequestTimeout } from './addRequestTimeout';
import type { CloudStore, PullResult } from './CloudStore';
import { readSyncFiles } from './readSyncFiles';
import type { SyncDirectory, SyncDirectoryEntry } from './SyncDirectory';
import { verifyDirectoryAccess } from './verifyDirectoryAccess';

async function writeSyncFiles(directory: SyncDirectory, files: EncodedSyncFile[]): Promise<CursorEntry[]> {
    for (const { name, text } of files) {
        try {
            await directory.writeFile(name, text);
        } catch (error) {
            if (getSyncProblem(error) === 'quotaExceeded') {
                // Otherwise every retry could leave one more truncated file.
                await directory.deleteFile(name).catch(() => undefined);
            }
            throw error;
        }
    }
    return files.map(({ name, size, recordCount }) => ({ name, size, recordCount, status: 'valid' }));
}

/** If the provider reports no sizes, only a read shows whether a malformed file has become complete. */
function listUnreadFiles(files: SyncDirectoryEntry[], cursor: SyncCursor): SyncDirectoryEntry[] {
    const hasSizes = files.some(({ size }) => size > 0);
    const readEntries = cursor.filter(({ status }) => hasSizes || status !== 'malformed');
    const readSizes = new Map(readEntries.map(({ name, size }) => [name, size]));
    return files.filter(({ name, size }) => readSizes.get(name) !== size);
}

async function pullRatings(
    directory: SyncDirectory,
    since: SyncCursor,
    onProgress?: (fraction: number) => void,
): Promise<PullResult> {
    const files = (await directory.listFiles()).filter(({ name }) => isSyncFileName(name));
    const result = await readSyncFiles(directory, listUnreadFiles(files, since), onProgress);

    const listedNames = new Set(files.map(({ name }) => name));
    const removedNames = since.map(({ name }) => name).filter((name) => !listedNames.has(name));
    return { ...result, cursorChange: { ...result.cursorChange, removedNames } };
}

/** Merges the files' own contents, because the device may since have deleted a record that others need. */
async function compactFiles(
    directory: SyncDirectory,
    cursor: SyncCursor,
    deviceId: string,
): Promise<CursorChange> {
    const { ratings, cursorChange } = await readSyncFiles(directory, listCompactableFiles(cursor, deviceId));
    const newFiles = encodeSyncFiles([...ratings.values()], deviceId);
    const addedEntries = await writeSyncFiles(directory, newFiles);
    for (const { name, text } of newFiles) {
        if ((await directory.readFile(name)) !== text) {
            throw new SyncError('refused', `The compacted file ${name} differs from what was written`);
        }
    }

    const removedNames = cursorChange.addedEntries
        .filter(({ status }) => status === 'valid')
        .map(({ name }) => name);
    for (const name of removedNames) {
        await directory.deleteFile(name);
    }
    return { addedEntries, removedNames };
}

/** Each push is a new file and no file is overwritten, so devices need no lock or conditional request. */
export function createCloudStore(syncDirectory: SyncDirectory, deviceId: string): CloudStore {
    const directory = addRequestTimeout(syncDirectory);
    return {
        async pushRatings(ratings) {
            const addedEntries = await writeSyncFiles(directory, encodeSyncFiles(ratings, deviceId));
            return { addedEntries, removedNames: [] };
        },
        pullRatings: (since, onProgress) => pullRatings(directory, since, onProgress),
        getStatus: () =>
            verifyDirectoryAccess(syncDirectory).then(() => 'available' as const, getSyncProblem),
        compactFiles: (cursor) => compactFiles(directory, cursor, deviceId),
    };
}

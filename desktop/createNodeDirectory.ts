import { statSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { SyncError, type SyncProblem } from '@/domain/sync/SyncError';
import type { SyncDirectory, SyncDirectoryEntry } from '@/services/cloud/SyncDirectory';
import { readOptionalFile, writeFileAtomically } from './textFiles';

const PROBLEMS_BY_CODE: Record<string, SyncProblem> = {
    EACCES: 'accessLost',
    ENOENT: 'accessLost',
    ENOTDIR: 'accessLost',
    EPERM: 'accessLost',
    EDQUOT: 'quotaExceeded',
    ENOSPC: 'quotaExceeded',
};

function throwSyncError({ code = '', message }: NodeJS.ErrnoException): never {
    throw new SyncError(PROBLEMS_BY_CODE[code] ?? 'refused', message);
}

export function createNodeDirectory(directoryPath: string): SyncDirectory {
    const getPath = (name: string) => path.join(directoryPath, name);

    async function listFiles(): Promise<SyncDirectoryEntry[]> {
        return (await readdir(directoryPath)).flatMap((name) => {
            // The cloud service's own client can delete a file at any moment.
            const stats = statSync(getPath(name), { throwIfNoEntry: false });
            return stats?.isFile() ? [{ name, size: stats.size }] : [];
        });
    }

    return {
        listFiles: () => listFiles().catch(throwSyncError),
        readFile: (name) => readOptionalFile(getPath(name)).catch(throwSyncError),
        writeFile: (name, text) => writeFileAtomically(getPath(name), text).catch(throwSyncError),
        deleteFile: (name) => rm(getPath(name), { force: true }).catch(throwSyncError),
    };
}

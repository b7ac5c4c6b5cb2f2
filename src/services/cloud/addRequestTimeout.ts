import { runWithTimeout } from '@/domain/async/runWithTimeout';
import { SyncError } from '@/domain/sync/SyncError';
import type { SyncDirectory } from './SyncDirectory';

/** Long enough for a full file of about 700 KB at 100 kbit/s. */
export const REQUEST_TIMEOUT_MS = 60_000;

function createTimeoutError(): SyncError {
    return new SyncError('unreachable', `The request timed out after ${REQUEST_TIMEOUT_MS} ms`);
}

export function runRequest<Result>(request: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
    return runWithTimeout(request, REQUEST_TIMEOUT_MS, createTimeoutError);
}

export function addRequestTimeout(directory: SyncDirectory): SyncDirectory {
    return {
        listFiles: () => runRequest((signal) => directory.listFiles(signal)),
        readFile: (name) => runRequest((signal) => directory.readFile(name, signal)),
        writeFile: (name, text) => runRequest((signal) => directory.writeFile(name, text, signal)),
        deleteFile: (name) => runRequest((signal) => directory.deleteFile(name, signal)),
    };
}

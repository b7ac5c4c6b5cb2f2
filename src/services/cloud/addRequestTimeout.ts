import { SyncError } from '@/domain/sync/SyncError';
import type { SyncDirectory } from './SyncDirectory';

/** Long enough for a full file of about 700 KB at 100 kbit/s. */
export const REQUEST_TIMEOUT_MS = 60_000;

/** Rejects at the timeout even if `request` ignores its signal, as a native file provider does. */
export function runWithTimeout<Result>(request: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
    const controller = new AbortController();
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => {
            reject(new SyncError('unreachable', `The request timed out after ${REQUEST_TIMEOUT_MS} ms`));
            controller.abort();
        }, REQUEST_TIMEOUT_MS);
        request(controller.signal)
            .then(resolve, reject)
            .finally(() => clearTimeout(timer));
    });
}

export function addRequestTimeout(directory: SyncDirectory): SyncDirectory {
    return {
        listFiles: () => runWithTimeout((signal) => directory.listFiles(signal)),
        readFile: (name) => runWithTimeout((signal) => directory.readFile(name, signal)),
        writeFile: (name, text) => runWithTimeout((signal) => directory.writeFile(name, text, signal)),
        deleteFile: (name) => runWithTimeout((signal) => directory.deleteFile(name, signal)),
    };
}

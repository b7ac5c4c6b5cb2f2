import { toBase64 } from '@exodus/bytes/base64.js';
// This build needs only `fetch`, so the phone, the desktop command and the tests all run the same code.
import { createClient, getPatcher, type WebDAVClientError } from 'webdav/react-native';
import { SyncError, type SyncProblem } from '@/domain/sync/SyncError';
import type { WebDavLocation } from '@/domain/sync/syncLocation';
import { encodeText } from '@/domain/text/encodeText';
import { runRequest } from './addRequestTimeout';
import type { SyncDirectory } from './SyncDirectory';

export interface WebDavDirectory extends SyncDirectory {
    /** Creates the collection unless it exists. Its parent must exist. */
    createCollection(): Promise<void>;
}

const NOT_FOUND = 404;

const PROBLEMS_BY_STATUS: Record<number, SyncProblem> = {
    401: 'unauthorized',
    403: 'accessLost',
    404: 'accessLost',
    409: 'accessLost',
    507: 'quotaExceeded',
};

/** React Native sends cookies by default, and a session cookie would let a wrong password pass. */
function fetchWithoutCookies(url: unknown, options: unknown): Promise<Response> {
    return fetch(url as string, { ...(options as RequestInit), credentials: 'omit' }).catch((error) => {
        throw new SyncError('unreachable', `The WebDAV request got no response: ${String(error)}`);
    });
}

getPatcher().patch('fetch', fetchWithoutCookies);

function throwSyncError(error: WebDAVClientError): never {
    if (error instanceof SyncError) {
        throw error;
    }
    const problem = PROBLEMS_BY_STATUS[error.status ?? 0] ?? 'refused';
    throw new SyncError(problem, `The WebDAV request failed: ${error.message}`);
}

function ignoreNotFound(error: WebDAVClientError): null {
    return error.status === NOT_FOUND ? null : throwSyncError(error);
}

export function createWebDavDirectory({ url, username }: WebDavLocation, password: string): WebDavDirectory {
    const client = createClient(url, {
        headers: {
            // The client's own Basic authentication encodes Latin-1, and servers expect UTF-8.
            Authorization: `Basic ${toBase64(encodeText(`${username}:${password}`))}`,
            'Cache-Control': 'no-cache, no-store',
        },
    });
    return {
        async listFiles(signal) {
            const entries = await client.getDirectoryContents('/', { signal }).catch(throwSyncError);
            return entries
                .filter(({ type }) => type === 'file')
                .map(({ basename, size }) => ({ name: basename, size: size || 0 }));
        },
        readFile: (name, signal) =>
            client.getFileContents(name, { format: 'text', signal }).then(String, ignoreNotFound),
        async writeFile(name, text, signal) {
            await client.putFileContents(name, text, { contentLength: false, signal }).catch(throwSyncError);
        },
        async deleteFile(name, signal) {
            await client.deleteFile(name, { signal }).catch(ignoreNotFound);
        },
        createCollection: () =>
            runRequest(async (signal) => {
                if (!(await client.exists('/', { signal }))) {
                    await client.createDirectory('/', { signal });
                }
            }).catch(throwSyncError),
    };
}

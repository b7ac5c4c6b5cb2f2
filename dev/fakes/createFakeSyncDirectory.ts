import { sleep } from '@/domain/async/sleep';
import { SyncError, type SyncProblem } from '@/domain/sync/SyncError';
import { encodeText } from '@/domain/text/encodeText';
import type { SyncDirectory } from '@/services/cloud/SyncDirectory';

export const SLOW_REQUEST_MS = 4000;

export type FakeCloudMode =
    'online' | 'slow' | 'unresponsive' | 'offline' | 'refusing' | 'wrongPassword' | 'full' | 'accessLost';

const PROBLEMS_BY_MODE: Partial<Record<FakeCloudMode, SyncProblem>> = {
    offline: 'unreachable',
    refusing: 'refused',
    wrongPassword: 'unauthorized',
    accessLost: 'accessLost',
};

export interface FakeSyncDirectory extends SyncDirectory {
    /** The text of each file, by name. */
    files: Map<string, string>;
    /** The method of every call so far, including failed ones. */
    requests: (keyof SyncDirectory)[];
    setMode(mode: FakeCloudMode): void;
}

export function createFakeSyncDirectory(): FakeSyncDirectory {
    const files = new Map<string, string>();
    const requests: (keyof SyncDirectory)[] = [];
    let mode: FakeCloudMode = 'online';

    async function receiveRequest(method: keyof SyncDirectory): Promise<void> {
        requests.push(method);
        if (mode === 'slow') {
            await sleep(SLOW_REQUEST_MS);
        } else if (mode === 'unresponsive') {
            await new Promise(() => undefined);
        }
        const problem = mode === 'full' && method === 'writeFile' ? 'quotaExceeded' : PROBLEMS_BY_MODE[mode];
        if (problem) {
            throw new SyncError(problem, `${method} failed in mode ${mode}`);
        }
    }

    return {
        files,
        requests,
        setMode(newMode) {
            mode = newMode;
        },
        async listFiles() {
            await receiveRequest('listFiles');
            return Array.from(files, ([name, text]) => ({ name, size: encodeText(text).length }));
        },
        async readFile(name) {
            await receiveRequest('readFile');
            return files.get(name) ?? null;
        },
        async writeFile(name, text) {
            await receiveRequest('writeFile');
            files.set(name, text);
        },
        async deleteFile(name) {
            await receiveRequest('deleteFile');
            files.delete(name);
        },
    };
}

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PATH_PREFIX = path.join(tmpdir(), 'starling-');

/** Calls `task` with a new directory, and deletes it afterwards. */
export async function withTemporaryDirectory<Result>(
    task: (directory: string) => Result | Promise<Result>,
): Promise<Result> {
    const directory = mkdtempSync(PATH_PREFIX);
    try {
        return await task(directory);
    } finally {
        rmSync(directory, { recursive: true });
    }
}

/** Returns a function that creates empty directories, all of which are deleted after the test file. */
export function setUpTemporaryDirectories(): () => string {
    const root = mkdtempSync(PATH_PREFIX);
    afterAll(() => rmSync(root, { recursive: true }));
    return () => mkdtempSync(path.join(root, 'test-'));
}

import { createId } from '@/domain/ids/createId';
import { TEMPORARY_DIRECTORY, type FileSystem } from './FileSystem';

/** Calls `task` with a new temporary path, and afterwards deletes whatever is still there. */
export async function withTemporaryPath<Result>(
    fileSystem: FileSystem,
    task: (path: string) => Promise<Result>,
): Promise<Result> {
    const path = `${TEMPORARY_DIRECTORY}/${createId()}`;
    try {
        return await task(path);
    } finally {
        // A failed deletion must not hide the result of `task`. The next launch deletes the file.
        await fileSystem.deleteFile(path).catch(() => undefined);
    }
}

/** Creates the file at `path` whole or not at all. */
export function writeFileAtomically(fileSystem: FileSystem, path: string, bytes: Uint8Array): Promise<void> {
    return withTemporaryPath(fileSystem, async (temporaryPath) => {
        await fileSystem.writeFile(temporaryPath, bytes);
        await fileSystem.moveFile(temporaryPath, path);
    });
}

export async function deleteTemporaryFiles(fileSystem: FileSystem): Promise<void> {
    for (const { name } of await fileSystem.listFiles(TEMPORARY_DIRECTORY)) {
        await fileSystem.deleteFile(`${TEMPORARY_DIRECTORY}/${name}`);
    }
}

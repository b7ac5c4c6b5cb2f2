import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createId } from '@/domain/ids/createId';

/** Resolves with `null` if the file does not exist. */
export function readOptionalFile(filePath: string): Promise<string | null> {
    return readFile(filePath, 'utf8').catch((error: NodeJS.ErrnoException) =>
        error.code === 'ENOENT' ? null : Promise.reject(error),
    );
}

/** Writes a hidden temporary file and renames it, so that no reader sees a partial file. */
export async function writeFileAtomically(filePath: string, text: string): Promise<void> {
    const temporaryPath = path.join(path.dirname(filePath), `.${createId()}.tmp`);
    try {
        await writeFile(temporaryPath, text, { flush: true });
        await rename(temporaryPath, filePath);
    } finally {
        await rm(temporaryPath, { force: true });
    }
}

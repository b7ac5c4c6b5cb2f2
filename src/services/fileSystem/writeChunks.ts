import { reportProgress, type FileChunk, type ProgressOptions } from '@/domain/files/fileChunks';
import type { FileSystem } from './FileSystem';

/** Touches run during each file call. It awaits no timer, because Android stops them in the background. */
export async function writeChunks(
    fileSystem: FileSystem,
    path: string,
    chunks: Iterable<FileChunk>,
    options: ProgressOptions = {},
): Promise<void> {
    await fileSystem.writeFile(path, new Uint8Array());
    for (const { bytes, fraction } of chunks) {
        if (bytes.length > 0) {
            await fileSystem.appendFile(path, bytes);
        }
        reportProgress(options, fraction);
    }
}

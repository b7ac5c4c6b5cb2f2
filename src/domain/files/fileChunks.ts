import { yieldToEventLoop } from '../async/processInChunks';
import type { ReadableFile } from './readableFile';

export interface FileChunk {
    bytes: Uint8Array;
    /** How much of the file is complete after this chunk, from 0 to 1. */
    fraction: number;
}

export interface ProgressOptions {
    onProgress?: (fraction: number) => void;
    /** Polled after each chunk. Once it returns true, the task rejects. */
    isCancelled?: () => boolean;
}

/** Throws if the task was cancelled. */
export function reportProgress({ onProgress, isCancelled }: ProgressOptions, fraction: number): void {
    if (isCancelled?.()) {
        throw new Error(`The task was cancelled at fraction ${fraction}`);
    }
    onProgress?.(fraction);
}

/** Passes `file` to `processChunk` in ranges of `chunkSize` bytes, and lets touches run between them. */
export async function readFileInChunks(
    file: ReadableFile,
    { chunkSize, ...options }: ProgressOptions & { chunkSize: number },
    processChunk: (bytes: Uint8Array, isLast: boolean) => void,
): Promise<void> {
    for (let start = 0; start < file.size; start += chunkSize) {
        if (start > 0) {
            await yieldToEventLoop();
        }
        const end = Math.min(file.size, start + chunkSize);
        processChunk(await file.readRange(start, end - start), end === file.size);
        reportProgress(options, end / file.size);
    }
}

import { Gunzip } from 'fflate';
import { readFileInChunks, type ProgressOptions } from '../files/fileChunks';
import type { ReadableFile } from '../files/readableFile';
import { createChunkDecoder } from '../text/decodeText';
import { assertBackupSize, BackupError } from './backup';

/** Deflate expands at most about 1,000 times, so this also bounds the output of one chunk. */
const COMPRESSED_CHUNK_SIZE = 16 * 1024;
const MAX_LINE_LENGTH = 16e6;

/** The bytes 1f 8b 08, read as a little-endian integer. */
const GZIP_SIGNATURE = 0x088b1f;
const GZIP_SIGNATURE_MASK = 0xffffff;
const UINT32_SIZE = 4;

async function readUint32(file: ReadableFile, position: number): Promise<number> {
    const bytes = await file.readRange(position, UINT32_SIZE);
    return bytes.reduceRight((value, byte) => value * 256 + byte, 0);
}

/** Passes each decompressed line to `processLine`. If that throws, the file counts as corrupt. */
export async function readBackupLines(
    file: ReadableFile,
    options: ProgressOptions,
    processLine: (line: string) => void,
): Promise<void> {
    const signature = (await readUint32(file, 0)) & GZIP_SIGNATURE_MASK;
    if (file.size < UINT32_SIZE || signature !== GZIP_SIGNATURE) {
        throw new BackupError('notBackup', `${file.name} has no gzip header`);
    }
    const decodeChunk = createChunkDecoder();
    let incompleteLine = '';
    let contentSize = 0;

    const gunzip = new Gunzip((bytes, isLast) => {
        contentSize += bytes.length;
        assertBackupSize(contentSize);
        const lines = (incompleteLine + decodeChunk(bytes, isLast)).split('\n');
        incompleteLine = lines.pop() ?? '';
        if (incompleteLine.length > MAX_LINE_LENGTH) {
            throw new BackupError('corrupt', `A line exceeds ${MAX_LINE_LENGTH} characters`);
        }
        lines.forEach(processLine);
    });
    await readFileInChunks(file, { ...options, chunkSize: COMPRESSED_CHUNK_SIZE }, (bytes, isLast) => {
        try {
            gunzip.push(bytes, isLast);
        } catch (error) {
            throw error instanceof BackupError ? error : new BackupError('corrupt', String(error));
        }
    });

    // A gzip file ends with the size of its content, which fflate does not verify.
    const expectedSize = await readUint32(file, file.size - UINT32_SIZE);
    if (contentSize !== expectedSize || incompleteLine !== '') {
        throw new BackupError('corrupt', `${file.name} is truncated after ${contentSize} bytes of content`);
    }
}

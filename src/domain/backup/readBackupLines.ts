import { Gunzip, ZipPassThrough } from 'fflate';
import { readFileInChunks, type ProgressOptions } from '../files/fileChunks';
import type { ReadableFile } from '../files/readableFile';
import { createChunkDecoder } from '../text/decodeText';
import { assertBackupSize, BackupError } from './backup';

/** Deflate expands at most about 1,000 times, so this also bounds the output of one chunk. */
const COMPRESSED_CHUNK_SIZE = 8 * 1024;
const MAX_LINE_LENGTH = 16e6;

/** The bytes 1f 8b 08, read as a little-endian integer. */
const GZIP_SIGNATURE = 0x088b1f;
const GZIP_SIGNATURE_MASK = 0xffffff;
const UINT32_SIZE = 4;
const TRAILER_SIZE = 2 * UINT32_SIZE;

async function readUint32(file: ReadableFile, position: number): Promise<number> {
    const bytes = await file.readRange(position, UINT32_SIZE);
    return bytes.reduceRight((value, byte) => value * 256 + byte, 0);
}

/** A gzip file ends with the CRC-32 and the size of its content, which `Gunzip` does not verify. */
async function verifyTrailer(file: ReadableFile, { crc, size }: ZipPassThrough): Promise<void> {
    const expectedCrc = await readUint32(file, file.size - TRAILER_SIZE);
    const expectedSize = await readUint32(file, file.size - UINT32_SIZE);
    if (crc >>> 0 !== expectedCrc || size !== expectedSize) {
        throw new BackupError('corrupt', `The content of ${file.name} does not match its gzip trailer`);
    }
}

/** This stream is fflate's only public CRC-32. */
function createChecksum(): ZipPassThrough {
    const checksum = new ZipPassThrough('content');
    checksum.ondata = () => undefined;
    return checksum;
}

/** Passes each decompressed line to `processLine`. If that throws, the file counts as corrupt. */
export async function readBackupLines(
    file: ReadableFile,
    options: ProgressOptions,
    processLine: (line: string) => void,
): Promise<void> {
    const signature = (await readUint32(file, 0)) & GZIP_SIGNATURE_MASK;
    if (file.size < TRAILER_SIZE || signature !== GZIP_SIGNATURE) {
        throw new BackupError('notBackup', `${file.name} has no gzip header`);
    }
    const decodeChunk = createChunkDecoder();
    const checksum = createChecksum();
    let incompleteLine = '';

    const gunzip = new Gunzip((bytes, isLast) => {
        checksum.push(bytes, isLast);
        assertBackupSize(checksum.size);
        const lines = (incompleteLine + decodeChunk(bytes, isLast)).split('\n');
        incompleteLine = lines.pop() ?? '';
        if (incompleteLine.length > (isLast ? 0 : MAX_LINE_LENGTH)) {
            throw new BackupError('corrupt', `No line break after ${incompleteLine.length} characters`);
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
    await verifyTrailer(file, checksum);
}

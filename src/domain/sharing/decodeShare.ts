import { Inflate } from 'fflate';
import { yieldToEventLoop } from '../async/processInChunks';
import { INITIAL_CHECKSUM, updateChecksum } from '../files/checksum';
import { concatenateBytes } from '../files/concatenateBytes';
import { readFileInChunks } from '../files/fileChunks';
import type { ReadableFile } from '../files/readableFile';
import { decodeText } from '../text/decodeText';
import { assertShareSize, decodeHeader, hasMagicBytes, HEADER_BYTE_COUNT } from './payloadFormat';
import { isSharedItem, isSharedText, LOVE_BY_INDEX, type DecodedShare, type SharedItem } from './share';
import { ShareError } from './ShareError';

/** The bytes that are read, inflated and parsed between two turns of the event loop. */
const READ_STEP_BYTE_COUNT = 256 * 1024;
const INFLATE_STEP_BYTE_COUNT = 4 * 1024;
const PARSE_STEP_BYTE_COUNT = 48 * 1024;

const LINE_FEED = 0x0a;

/** Stops as soon as the output exceeds the limit. */
async function inflateBody(compressed: Uint8Array): Promise<Uint8Array> {
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    const inflater = new Inflate((chunk) => {
        byteCount += chunk.length;
        assertShareSize(byteCount);
        chunks.push(chunk);
    });
    for (let start = 0; start < compressed.length; start += INFLATE_STEP_BYTE_COUNT) {
        if (start > 0) {
            await yieldToEventLoop();
        }
        const end = start + INFLATE_STEP_BYTE_COUNT;
        inflater.push(compressed.subarray(start, end), end >= compressed.length);
    }
    return concatenateBytes(chunks);
}

/** Splits `body` after line feeds, so that no block ends inside a line. */
function splitIntoBlocks(body: Uint8Array): Uint8Array[] {
    const blocks: Uint8Array[] = [];
    let start = 0;
    while (start < body.length) {
        const lineFeedIndex = body.indexOf(LINE_FEED, start + PARSE_STEP_BYTE_COUNT);
        const end = lineFeedIndex === -1 ? body.length : lineFeedIndex + 1;
        blocks.push(body.subarray(start, end));
        start = end;
    }
    return blocks;
}

function parseItem(line: string): SharedItem {
    const [title, artist, stars, loveIndex] = JSON.parse(line);
    const item: unknown = { title, artist, stars, love: LOVE_BY_INDEX[loveIndex] };
    if (!isSharedItem(item)) {
        throw new ShareError('corrupt', 'line is not a valid [title, artist, stars, love] array');
    }
    return item;
}

async function parseBody(body: Uint8Array, expectedChecksum: number): Promise<DecodedShare> {
    const labelLine = body.subarray(0, body.indexOf(LINE_FEED) + 1);
    const label: unknown = JSON.parse(decodeText(labelLine));
    const items: SharedItem[] = [];
    let checksum = updateChecksum(INITIAL_CHECKSUM, labelLine);
    for (const block of splitIntoBlocks(body.subarray(labelLine.length))) {
        if (items.length > 0) {
            await yieldToEventLoop();
        }
        items.push(...decodeText(block).trimEnd().split('\n').map(parseItem));
        checksum = updateChecksum(checksum, block);
    }
    if (checksum !== expectedChecksum) {
        throw new ShareError(
            'corrupt',
            `checksum ${checksum} differs from expectedChecksum ${expectedChecksum}`,
        );
    }
    if (!isSharedText(label) || items.length === 0) {
        throw new ShareError('corrupt', 'body needs a label and at least one item');
    }
    return { id: `${checksum.toString(36)}-${items.length}`, label, items };
}

/** Ignores any bytes after the compressed body. Rejects with a `ShareError` only. */
export async function decodeShare(payload: Uint8Array): Promise<DecodedShare> {
    const { checksum } = decodeHeader(payload);
    try {
        return await parseBody(await inflateBody(payload.subarray(HEADER_BYTE_COUNT)), checksum);
    } catch (error) {
        throw error instanceof ShareError
            ? error
            : new ShareError('corrupt', `Decoding payload failed: ${error}`);
    }
}

export async function readShareFile(file: ReadableFile): Promise<DecodedShare> {
    if (!hasMagicBytes(await file.readRange(0, HEADER_BYTE_COUNT))) {
        throw new ShareError('notShareFile', 'file does not start with the magic bytes');
    }
    assertShareSize(file.size);
    const chunks: Uint8Array[] = [];
    await readFileInChunks(file, { chunkSize: READ_STEP_BYTE_COUNT }, (bytes) => chunks.push(bytes));
    return decodeShare(concatenateBytes(chunks));
}

import { Deflate } from 'fflate';
import { processInChunks } from '../async/processInChunks';
import { INITIAL_CHECKSUM, updateChecksum } from '../files/checksum';
import { concatenateBytes } from '../files/concatenateBytes';
import { encodeText } from '../text/encodeText';
import { assertShareSize, encodeHeader } from './payloadFormat';
import { LOVE_BY_INDEX, type Share, type SharedItem } from './share';

const ITEMS_PER_CHUNK = 250;

/** On Hermes, the default level 6 takes twice as long for a result 4% smaller. */
const COMPRESSION_LEVEL = 2;

function encodeItem({ title, artist, stars, love }: SharedItem): unknown {
    return [title, artist, stars, LOVE_BY_INDEX.indexOf(love)];
}

/** Returns the payload of a link or share file. Rejects with a `ShareError` if it exceeds the size limit. */
export async function encodeShare({ label, items }: Share): Promise<Uint8Array> {
    const compressedChunks: Uint8Array[] = [];
    const deflater = new Deflate({ level: COMPRESSION_LEVEL }, (chunk) => compressedChunks.push(chunk));
    let checksum = INITIAL_CHECKSUM;
    let bodyByteCount = 0;

    function writeLines(values: unknown[]): void {
        const bytes = encodeText(values.map((value) => `${JSON.stringify(value)}\n`).join(''));
        bodyByteCount += bytes.length;
        assertShareSize(bodyByteCount);
        checksum = updateChecksum(checksum, bytes);
        deflater.push(bytes);
    }

    writeLines([label]);
    await processInChunks(items, (chunk) => writeLines(chunk.map(encodeItem)), ITEMS_PER_CHUNK);
    deflater.push(new Uint8Array(0), true);
    return concatenateBytes([encodeHeader(checksum), ...compressedChunks]);
}

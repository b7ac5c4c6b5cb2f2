import { ShareError } from './ShareError';

/** A payload is this header followed by the compressed body. See docs/formats/share.md. */
const MAGIC_BYTES = [0x53, 0x54, 0x52, 0x4c];
const VERSION_OFFSET = 4;
const CHECKSUM_OFFSET = 5;
export const HEADER_BYTE_COUNT = 9;

const FORMAT_VERSION = 1;

export const MAX_SHARE_BYTE_COUNT = 16 * 1024 * 1024;
export const SHARE_FILE_EXTENSION = 'starling';

export function assertShareSize(byteCount: number): void {
    if (byteCount > MAX_SHARE_BYTE_COUNT) {
        throw new ShareError('tooLarge', `byteCount ${byteCount} exceeds ${MAX_SHARE_BYTE_COUNT}`);
    }
}

/** The header has a checksum of the body, because fflate verifies neither gzip's nor zlib's. */
export function encodeHeader(checksum: number): Uint8Array {
    const header = new Uint8Array(HEADER_BYTE_COUNT);
    header.set(MAGIC_BYTES);
    header[VERSION_OFFSET] = FORMAT_VERSION;
    new DataView(header.buffer).setUint32(CHECKSUM_OFFSET, checksum);
    return header;
}

export function hasMagicBytes(payload: Uint8Array): boolean {
    return MAGIC_BYTES.every((byte, index) => payload[index] === byte);
}

export function decodeHeader(payload: Uint8Array): { checksum: number } {
    const version = hasMagicBytes(payload) ? (payload[VERSION_OFFSET] ?? 0) : 0;
    if (version > FORMAT_VERSION) {
        throw new ShareError('newerVersion', `version ${version} is newer than ${FORMAT_VERSION}`);
    }
    if (version < FORMAT_VERSION || payload.length < HEADER_BYTE_COUNT) {
        throw new ShareError('corrupt', 'payload does not start with a complete header');
    }
    return { checksum: new DataView(payload.buffer, payload.byteOffset).getUint32(CHECKSUM_OFFSET) };
}

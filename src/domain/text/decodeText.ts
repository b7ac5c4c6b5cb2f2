import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

/** Decodes UTF-8, or UTF-16 with a byte order mark. Throws a TypeError for any other encoding. */
export function decodeText(bytes: Uint8Array): string {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
}

import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

/** Returns a function like `decodeText` for the consecutive chunks of one file. */
export function createChunkDecoder(): (bytes: Uint8Array, isLast: boolean) => string {
    let decoder: InstanceType<typeof TextDecoder> | undefined;
    return (bytes, isLast) => {
        decoder ??= new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true });
        return decoder.decode(bytes, { stream: !isLast });
    };
}

/** Decodes UTF-8, or UTF-16 with a byte order mark. Throws a TypeError for any other encoding. */
export function decodeText(bytes: Uint8Array): string {
    return createChunkDecoder()(bytes, true);
}

import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

/** Encodes `text` as UTF-8. */
export function encodeText(text: string): Uint8Array {
    return utf8fromStringLoose(text);
}

import { fromBase64url, toBase64url } from '@exodus/bytes/base64.js';
import { decodeShare } from './decodeShare';
import { encodeShare } from './encodeShare';
import { assertShareSize } from './payloadFormat';
import type { DecodedShare, Share } from './share';
import { ShareError } from './ShareError';

const LINK_PREFIX = 'starlingplayer://share/';
/** Keyboards capitalize the first word of a message. */
const LINK_PREFIX_PATTERN = new RegExp(LINK_PREFIX, 'i');
const NON_BASE64URL_CHARACTERS = /[^\w-]+/g;

export function containsShareLink(text: string): boolean {
    return LINK_PREFIX_PATTERN.test(text);
}

export async function createShareLink(share: Share): Promise<string> {
    return LINK_PREFIX + toBase64url(await encodeShare(share));
}

/**
 * Decodes the last link in `text`. Mail programs wrap and quote long links, so all that follows the prefix
 * is decoded: the payload marks its own end, and words after it are ignored.
 */
export async function readShareLink(text: string): Promise<DecodedShare> {
    assertShareSize(text.length);
    const textAfterPrefix = text.split(LINK_PREFIX_PATTERN).slice(1).pop();
    if (textAfterPrefix === undefined) {
        throw new ShareError('noLink', `text does not contain ${LINK_PREFIX}`);
    }
    const digits = textAfterPrefix.replace(NON_BASE64URL_CHARACTERS, '');
    // 'A' is the digit zero. Whole groups of four digits always decode.
    return decodeShare(fromBase64url(digits.padEnd(Math.ceil(digits.length / 4) * 4, 'A')));
}

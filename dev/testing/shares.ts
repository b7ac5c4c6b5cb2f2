import { createHash } from 'node:crypto';
import { deflateRawSync } from 'node:zlib';
import { INITIAL_CHECKSUM, updateChecksum } from '@/domain/files/checksum';
import { encodeHeader } from '@/domain/sharing/payloadFormat';
import type { SharedItem } from '@/domain/sharing/share';

export function createSharedItem(fields: Partial<SharedItem> = {}): SharedItem {
    return { title: 'Canopy', artist: 'Test Artist', stars: 5, love: 'none', ...fields };
}

/** Returns items with distinct titles that compress about as poorly as real ones. */
export function generateSharedItems(itemCount: number): SharedItem[] {
    return Array.from({ length: itemCount }, (_, index) =>
        createSharedItem({ title: createHash('md5').update(String(index)).digest('base64url') }),
    );
}

/** Builds a payload around any `body`, compressed by Node's zlib rather than by the app's encoder. */
export function createPayload(body: string): Uint8Array {
    const bytes = Buffer.from(body);
    return new Uint8Array(
        Buffer.concat([encodeHeader(updateChecksum(INITIAL_CHECKSUM, bytes)), deflateRawSync(bytes)]),
    );
}

/** Builds a payload of a few kilobytes whose body inflates to `byteCount` bytes. */
export function createInflatingPayload(byteCount: number): Uint8Array {
    return new Uint8Array(Buffer.concat([encodeHeader(0), deflateRawSync(Buffer.alloc(byteCount))]));
}

export function convertToLink(payload: Uint8Array): string {
    return `starlingplayer://share/${Buffer.from(payload).toString('base64url')}`;
}

import { INITIAL_CHECKSUM, updateChecksum } from './checksum';

/** Returns the length and the checksum of `bytes`, in a form that can be a file name. */
export function hashBytes(bytes: Uint8Array): string {
    return `${bytes.length.toString(36)}-${updateChecksum(INITIAL_CHECKSUM, bytes).toString(36)}`;
}

export const INITIAL_CHECKSUM = 0x811c9dc5;

/** Continues the 32-bit FNV-1a hash `checksum` over `bytes`. The share format depends on it. */
export function updateChecksum(checksum: number, bytes: Uint8Array): number {
    // Looked up once: the loop runs for each byte of a cover or a share.
    const { imul } = Math;
    let hash = checksum;
    for (let index = 0; index < bytes.length; index++) {
        hash = imul(hash ^ (bytes[index] as number), 0x01000193);
    }
    return hash >>> 0;
}

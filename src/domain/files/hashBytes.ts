/** Returns the length and the FNV-1a hash of `bytes`, in a form that can be a file name. */
export function hashBytes(bytes: Uint8Array): string {
    // Looked up once: the loop runs for each byte of a cover.
    const { imul } = Math;
    let hash = 0x811c9dc5;
    for (let index = 0; index < bytes.length; index++) {
        hash = imul(hash ^ (bytes[index] as number), 0x01000193);
    }
    return `${bytes.length.toString(36)}-${(hash >>> 0).toString(36)}`;
}

/** Hermes would otherwise look up the global `Math` for each code unit. */
const { imul } = Math;

/** Returns the 32-bit FNV-1a hash of the code units of `text`. Stored shard names depend on it. */
export function hashText(text: string): number {
    let hash = 0x811c9dc5;
    for (let index = 0, length = text.length; index < length; index++) {
        hash = imul(hash ^ text.charCodeAt(index), 0x01000193);
    }
    return hash >>> 0;
}

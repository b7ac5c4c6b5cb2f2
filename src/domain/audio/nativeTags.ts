import type { IAudioMetadata } from 'music-metadata';

export interface NativeTag {
    /** In upper case, and without a prefix such as `TXXX:` or `----:com.apple.iTunes:`. */
    name: string;
    value: unknown;
}

/** Lists the tags as the file stores them. Vorbis comments come first, because they take precedence over ID3. */
export function listNativeTags({ native: { vorbis = [], ...otherTagLists } }: IAudioMetadata): NativeTag[] {
    return [...vorbis, ...Object.values(otherTagLists).flat()].map(({ id, value }) => ({
        name: id.slice(id.lastIndexOf(':') + 1).toUpperCase(),
        value,
    }));
}

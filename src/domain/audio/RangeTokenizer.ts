import { AbstractRandomAccessTokenizer, EndOfStreamError, type INormalizedReadChunkOptions } from 'strtok3';
import type { ReadableFile } from '../files/readableFile';

/** Parsers ask for a few bytes at a time, and each `readRange` is a native call. */
const BLOCK_SIZE = 64 * 1024;

/** Lets music-metadata read a `ReadableFile`, through a cache of one block. */
export class RangeTokenizer extends AbstractRandomAccessTokenizer {
    readonly fileInfo: { size: number; path: string };
    private block: Uint8Array = new Uint8Array();
    private blockPosition = 0;

    constructor(private readonly file: ReadableFile) {
        super();
        // The name matters only for a file without a signature, such as an MP3 that starts with padding.
        this.fileInfo = { size: file.size, path: file.name };
    }

    protected async readAt(
        target: Uint8Array,
        { position, length, mayBeLess }: INormalizedReadChunkOptions,
    ): Promise<number> {
        const bytes = await this.readBytes(position, Math.min(length, this.file.size - position));
        if (bytes.length < length && !mayBeLess) {
            throw new EndOfStreamError();
        }
        target.set(bytes);
        return bytes.length;
    }

    private async readBytes(position: number, length: number): Promise<Uint8Array> {
        if (length <= 0) {
            return new Uint8Array();
        }
        if (position < this.blockPosition || position + length > this.blockPosition + this.block.length) {
            this.block = await this.file.readRange(position, Math.max(length, BLOCK_SIZE));
            this.blockPosition = position;
        }
        const offset = position - this.blockPosition;
        return this.block.subarray(offset, offset + length);
    }
}

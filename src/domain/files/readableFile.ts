/** A file that is read in ranges, so that a large one is never held in memory. */
export interface ReadableFile {
    name: string;
    size: number;
    /** Resolves with fewer than `length` bytes only at the end of the file. */
    readRange(position: number, length: number): Promise<Uint8Array>;
}

export function readAllBytes(file: ReadableFile): Promise<Uint8Array> {
    return file.readRange(0, file.size);
}

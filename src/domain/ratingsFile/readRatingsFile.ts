import { readFileInChunks, type ProgressOptions } from '../files/fileChunks';
import type { ReadableFile } from '../files/readableFile';
import { createChunkDecoder } from '../text/decodeText';
import { createCsvParser } from './createCsvParser';
import { createLibraryXmlParser } from './createLibraryXmlParser';
import {
    assertRatingsFileSize,
    MAX_RATINGS_FILE_TRACK_COUNT,
    RatingsFileError,
    type ImportedRating,
    type RatingsParser,
} from './ratingsFile';

export const RATINGS_CHUNK_SIZE = 16 * 1024;

/**
 * Streams a Library.xml or a CSV file, and lists its tracks in order, including the unrated ones. The format
 * follows the content. Rejects with a `RatingsFileError` if the content is invalid.
 */
export async function readRatingsFile(
    file: ReadableFile,
    options: ProgressOptions = {},
): Promise<ImportedRating[]> {
    assertRatingsFileSize(file.size);
    const tracks: ImportedRating[] = [];
    const decodeChunk = createChunkDecoder();
    let parser: RatingsParser | undefined;

    function addTrack(track: ImportedRating): void {
        if (tracks.length === MAX_RATINGS_FILE_TRACK_COUNT) {
            throw new RatingsFileError('tooManyTracks', `${file.name} has over ${tracks.length} tracks`);
        }
        tracks.push(track);
    }

    await readFileInChunks(file, { ...options, chunkSize: RATINGS_CHUNK_SIZE }, (bytes, isLast) => {
        let text: string;
        try {
            text = decodeChunk(bytes, isLast);
        } catch {
            throw new RatingsFileError('encoding', `${file.name} is neither UTF-8 nor UTF-16 with a BOM`);
        }
        parser ??= /^\s*</.test(text) ? createLibraryXmlParser(addTrack) : createCsvParser(addTrack);
        parser.write(text);
    });
    if (!parser) {
        throw new RatingsFileError('unreadable', `${file.name} has 0 bytes`);
    }
    parser.end();
    return tracks;
}

import Papa from 'papaparse';
import { splitIntoChunks } from '../collections/arrays';
import type { FileChunk } from '../files/fileChunks';
import type { PortableRating } from '../ratings/portableRating';
import { encodeText } from '../text/encodeText';
import { FORMULA_CELL } from './csvRows';

/** Excel reads a file as UTF-8 only if it starts with a byte order mark. */
const HEADER = '\ufefftitle,artist,album,stars,love,duration_ms,key\r\n';
const ROWS_PER_CHUNK = 1000;

function listCells({ title, artist, album, stars, love, durationMs, trackId }: PortableRating): unknown[] {
    return [title, artist, album, stars, love, durationMs, trackId];
}

export function* encodeRatingsCsv(ratings: readonly PortableRating[]): Generator<FileChunk> {
    yield { bytes: encodeText(HEADER), fraction: 0 };
    const chunks = splitIntoChunks(ratings, ROWS_PER_CHUNK);
    for (const [index, chunk] of chunks.entries()) {
        const rows = Papa.unparse(chunk.map(listCells), {
            escapeFormulae: FORMULA_CELL,
            quotes: (cell: unknown) => typeof cell === 'string',
        });
        yield { bytes: encodeText(`${rows}\r\n`), fraction: (index + 1) / chunks.length };
    }
}

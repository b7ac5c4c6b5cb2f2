import Papa from 'papaparse';
import { parseCsvHeader, parseCsvRow, type CsvHeader } from './csvRows';
import { RatingsFileError, type ImportedRating, type RatingsParser } from './ratingsFile';

const DELIMITERS = [',', ';', '\t'];

/** Without it, an unclosed quote would buffer the rest of the file. */
const MAX_ROW_LENGTH = 1e6;

interface CsvRow {
    cells: string[];
    text: string;
    hasQuoteError: boolean;
}

/** Unifies line breaks, and removes the padding before an opening quote, which Papa Parse reads as text. */
function normalizeCsv(text: string, delimiter: string): string {
    const quotedCell = new RegExp(`(^|[\n${delimiter}]) *((?:"[^"]*"?)+)`, 'g');
    // A CR at the end stays, because the next chunk may start with its LF.
    return text.replace(/\r\n|\r(?!$)/g, '\n').replace(quotedCell, '$1$2');
}

function splitRows(text: string, delimiter: string): CsvRow[] {
    const csv = normalizeCsv(text, delimiter);
    const rows: CsvRow[] = [];
    let rowStart = 0;
    Papa.parse<string[]>(csv, {
        delimiter,
        newline: '\n',
        step: ({ data, errors, meta }) => {
            rows.push({
                cells: data,
                text: csv.slice(rowStart, meta.cursor),
                hasQuoteError: errors.length > 0,
            });
            rowStart = meta.cursor;
        },
    });
    return rows;
}

/** Finds the delimiter that yields a header. Title rows mislead Papa Parse's own detection. */
function detectDelimiter(firstChunk: string): string {
    const delimiter = DELIMITERS.find((candidate) =>
        splitRows(firstChunk, candidate).some(({ cells }) => parseCsvHeader(cells)),
    );
    if (!delimiter) {
        throw new RatingsFileError('noHeader', 'No row names the columns title, artist and stars');
    }
    return delimiter;
}

/** Parses CSV whose header is in the first chunk. */
export function createCsvParser(onTrack: (track: ImportedRating) => void): RatingsParser {
    let delimiter: string | undefined;
    let header: CsvHeader | null = null;
    let incompleteRow = '';
    let rowNumber = 0;

    function processRow({ cells, hasQuoteError }: CsvRow): void {
        rowNumber += 1;
        if (!header) {
            header = parseCsvHeader(cells);
            return;
        }
        if (hasQuoteError) {
            throw createQuoteError(rowNumber);
        }
        const track = parseCsvRow(cells, header, rowNumber);
        if (track) {
            onTrack(track);
        }
    }

    function write(text: string): void {
        delimiter ??= detectDelimiter(`${text}\n`);
        const rows = splitRows(incompleteRow + text, delimiter);
        incompleteRow = rows.pop()?.text ?? '';
        rows.forEach(processRow);
        if (incompleteRow.length > MAX_ROW_LENGTH) {
            throw createQuoteError(rowNumber + 1);
        }
    }

    function end(): void {
        write('\n');
        if (incompleteRow !== '') {
            throw createQuoteError(rowNumber + 1);
        }
    }

    return { write, end };
}

function createQuoteError(rowNumber: number): RatingsFileError {
    return new RatingsFileError('malformedRow', `Unbalanced quotes in row ${rowNumber}`, { rowNumber });
}

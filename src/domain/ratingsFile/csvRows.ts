import { convertToStars } from '../ratings/convertToStars';
import type { Love } from '../ratings/rating';
import { RatingsFileError, type ImportedRating } from './ratingsFile';

/**
 * A cell that is exported with a leading apostrophe, so that a spreadsheet does not evaluate it. It includes
 * cells that already look escaped, which makes the escape reversible.
 */
export const FORMULA_CELL = /^'*[\s=+\-@]/;

/** The index of each column, or -1 if the file lacks it. */
export interface CsvHeader extends Record<keyof ImportedRating, number> {
    columnCount: number;
}

const MAX_RATING = 100;
const MISSING_VALUE = /^(|-|#?n\/?a|nan|null|none|unrated)$/i;
const NUMERIC_RATING = /^(-?\d+(?:[.,]\d+)?(?:e[+-]?\d+)?)\s*(?:stars?)?$/i;
const STAR_GLYPHS = /^(★{0,5})☆*$/;
const LOVE_SPELLINGS: [Love, RegExp][] = [
    ['none', MISSING_VALUE],
    ['none', /^(false|no?|0)$/i],
    ['love', /^(loved?|true|y(es)?|x|1)$/i],
    ['dislike', /^disliked?$/i],
];

/** Returns `null` unless `cells` name a title, an artist and a rating column. */
export function parseCsvHeader(cells: readonly string[]): CsvHeader | null {
    const names = cells.map((cell) => cell.toLowerCase().replace(/[\s_]/g, ''));
    const findColumn = (...aliases: string[]) =>
        aliases.map((alias) => names.indexOf(alias)).find((index) => index !== -1) ?? -1;
    const header = {
        title: findColumn('title', 'name'),
        artist: findColumn('artist'),
        album: findColumn('album'),
        stars: findColumn('stars', 'rating', 'myrating'),
        love: findColumn('love', 'loved'),
        durationMs: findColumn('durationms'),
        ratingKey: findColumn('key'),
        columnCount: cells.length,
    };
    return [header.title, header.artist, header.stars].includes(-1) ? null : header;
}

function parseStars(cell: string, rowNumber: number): number {
    if (MISSING_VALUE.test(cell)) {
        return 0;
    }
    const glyphCount = STAR_GLYPHS.exec(cell)?.[1]?.length;
    const value = glyphCount ?? Number(NUMERIC_RATING.exec(cell)?.[1]?.replace(',', '.'));
    if (Number.isNaN(value) || value > MAX_RATING) {
        const message = `Invalid rating "${cell}" in row ${rowNumber}`;
        throw new RatingsFileError('invalidStars', message, { rowNumber, cell });
    }
    return convertToStars(value);
}

function parseLove(cell: string, rowNumber: number): Love {
    const love = LOVE_SPELLINGS.find(([, pattern]) => pattern.test(cell))?.[0];
    if (!love) {
        const message = `Invalid love "${cell}" in row ${rowNumber}`;
        throw new RatingsFileError('invalidLove', message, { rowNumber, cell });
    }
    return love;
}

function unescapeCell(cell: string): string {
    return cell.startsWith("'") && FORMULA_CELL.test(cell) ? cell.slice(1) : cell;
}

/** Returns `null` for a row without a title, such as an empty one. */
export function parseCsvRow(
    cells: readonly string[],
    header: CsvHeader,
    rowNumber: number,
): ImportedRating | null {
    const getCell = (index: number) => unescapeCell(cells[index]?.trim() ?? '');
    const title = getCell(header.title);
    if (title === '') {
        return null;
    }
    // An unquoted delimiter has moved the cells after it into the wrong columns.
    if (cells.slice(header.columnCount).some((cell) => cell.trim() !== '')) {
        const message = `Row ${rowNumber} has ${cells.length} cells for ${header.columnCount} columns`;
        throw new RatingsFileError('malformedRow', message, { rowNumber });
    }
    return {
        title,
        artist: getCell(header.artist) || null,
        album: getCell(header.album) || null,
        durationMs: Number(getCell(header.durationMs)) || null,
        ratingKey: getCell(header.ratingKey) || null,
        stars: parseStars(getCell(header.stars), rowNumber),
        love: parseLove(getCell(header.love), rowNumber),
    };
}

import fc from 'fast-check';
import { generateLibraryXml } from '@dev/demo/generateLibraryXml';
import { createReadableFile } from '@dev/fakes/createReadableFile';
import { loveArbitrary, PROPERTY_OPTIONS, starsArbitrary } from '@dev/testing/arbitraries';
import { joinFileChunks } from '@dev/testing/backups';
import { readFixture, readJsonFixture } from '@dev/testing/fixtures';
import { createTestTrack } from '@dev/testing/tracks';
import { createRating, type RatingValues } from '../ratings/rating';
import { decodeText } from '../text/decodeText';
import { encodeText } from '../text/encodeText';
import { createCsvParser } from './createCsvParser';
import { encodeRatingsCsv } from './encodeRatingsCsv';
import { MAX_RATINGS_FILE_SIZE, MAX_RATINGS_FILE_TRACK_COUNT, type ImportedRating } from './ratingsFile';
import { RATINGS_CHUNK_SIZE, readRatingsFile } from './readRatingsFile';

const EXPECTED = readJsonFixture<Record<string, { description: string }>>('ratings', 'expected.json');
const CLEAN_CSV = 'title,artist,stars,love\n"Near, ""Far""",Oda,4,love\nLichen,Oda,0,none\n';

const readBytes = (bytes: Uint8Array) => readRatingsFile(createReadableFile('ratings', bytes));
const readText = (text: string) => readBytes(encodeText(text));

function createTitleRating(title: string, values: Partial<RatingValues>) {
    return createRating({ target: createTestTrack({ title }), values }, { updatedAt: 1, deviceId: 'a' });
}

function createLibraryFile(trackCount: number) {
    const songs = Array.from({ length: trackCount }, (_, index) => ({ title: `青 & ${index}`, stars: 3 }));
    return createReadableFile('Library.xml', generateLibraryXml(songs));
}

test.each(Object.entries(EXPECTED))(
    '%s gives its expected value',
    async (name, { description, ...expected }) => {
        const result = await readBytes(readFixture('ratings', name)).then(
            (tracks) => ({ tracks }),
            (error) => ({ error: error.reason }),
        );
        expect(result).toMatchObject(expected);
    },
);

describe('CSV', () => {
    test.each([
        ['tabs', 'title\tartist\tstars\tlove\nNear, "Far"\tOda\t4\tlove\nLichen\tOda\t0\tnone'],
        ['a title row', `My ratings; January\n\n${CLEAN_CSV}`],
        ['empty rows', CLEAN_CSV.replaceAll('\n', '\n\n,,,\n')],
        [
            'padded cells',
            ' title , artist , stars , love \n "Near, ""Far""" , Oda , 4 , love \nLichen, Oda, 0,',
        ],
        ['other letter case', CLEAN_CSV.replace('title,artist', 'TITLE,Artist').replaceAll('love', 'LOVE')],
        ['CR line breaks', CLEAN_CSV.replaceAll('\n', '\r')],
        ['scientific notation', CLEAN_CSV.replace('0', 'NaN').replace('4', '4.0E+00')],
        ['star characters', CLEAN_CSV.replace('4', '★★★★☆').replace('0', 'N/A')],
    ])('a file with %s gives the result of a clean one', async (_variant, text) => {
        expect(await readText(text)).toEqual(await readText(CLEAN_CSV));
    });

    test.each([
        ['Canopy,Oda,great,none', { reason: 'invalidStars', location: { rowNumber: 4, cell: 'great' } }],
        ['Canopy,Oda,255,none', { reason: 'invalidStars', location: { rowNumber: 4, cell: '255' } }],
        ['Canopy,Oda,3,maybe', { reason: 'invalidLove', location: { rowNumber: 4, cell: 'maybe' } }],
        ['One,2,3,1,none', { reason: 'malformedRow', location: { rowNumber: 4 } }],
        ['"Canopy,Oda,3,none\nGlaze,Oda,3,none', { reason: 'malformedRow', location: { rowNumber: 4 } }],
    ])('the row %j is rejected with its location', async (row, expected) => {
        await expect(readText(CLEAN_CSV + row)).rejects.toMatchObject(expected);
    });

    test('the result does not depend on where a chunk ends', async () => {
        const header = 'title,artist,stars\r\n';
        const text = `${header}"One, ""Two""\r\nThree", "Oda, Fenn","4"\r\nLichen,Oda,2\r\nGlaze,Oda,5`;
        const expected = await readText(text);
        expect(expected).toHaveLength(3);

        for (let index = header.length; index <= text.length; index++) {
            const tracks: ImportedRating[] = [];
            const parser = createCsvParser((track) => tracks.push(track));
            parser.write(text.slice(0, index));
            parser.write(text.slice(index));
            parser.end();
            expect(tracks).toEqual(expected);
        }
    });

    test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1\n2'])(
        'the title %j is exported as text',
        (title) => {
            const csv = decodeText(
                joinFileChunks(encodeRatingsCsv([createTitleRating(title, { stars: 3 })])),
            );
            expect(csv).toContain(`\r\n"'${title}",`);
        },
    );

    test('an export reads back as the same ratings', async () => {
        const titleArbitrary = fc
            .array(fc.constantFrom(...'aé青🌂 ,;"\'=-@\t\n'))
            .map((characters) => `${characters.join('')}.`);
        const ratingArbitrary = fc
            .tuple(titleArbitrary, starsArbitrary, loveArbitrary)
            .map(([title, stars, love]) => createTitleRating(title, { stars, love }));

        const property = fc.asyncProperty(fc.array(ratingArbitrary), async (ratings) => {
            expect(await readBytes(joinFileChunks(encodeRatingsCsv(ratings)))).toMatchObject(
                ratings.map(({ title, stars, love, trackId }) => ({
                    title,
                    stars,
                    love,
                    ratingKey: trackId,
                })),
            );
        });
        await fc.assert(property, PROPERTY_OPTIONS);
    });
});

describe('streaming', () => {
    test('a 50,000-track Library.xml is read in small ranges', async () => {
        const file = createLibraryFile(50_000);
        const readRange = jest.spyOn(file, 'readRange');

        const tracks = await readRatingsFile(file);

        expect(tracks.filter(({ title }, index) => title === `青 & ${index}`)).toHaveLength(50_000);
        expect(Math.max(...readRange.mock.calls.map(([, length]) => length))).toBe(RATINGS_CHUNK_SIZE);
    });

    test('progress is reported after each range', async () => {
        const file = createLibraryFile(150);
        const onProgress = jest.fn();
        await readRatingsFile(file, { onProgress });
        expect(onProgress.mock.calls).toEqual([[RATINGS_CHUNK_SIZE / file.size], [1]]);
    });

    test('cancelling stops the reading', async () => {
        const file = createLibraryFile(2000);
        const readRange = jest.spyOn(file, 'readRange');
        await expect(readRatingsFile(file, { isCancelled: () => true })).rejects.toThrow('cancelled');
        expect(readRange).toHaveBeenCalledTimes(1);
    });
});

describe('rejections', () => {
    test.each([
        ['an empty file', '', 'unreadable'],
        ['XML that is not a library', '<html><body>Sign in</body></html>', 'unreadable'],
        ['CSV without a header', 'Canopy,Oda,4', 'noHeader'],
    ])('%s is rejected', async (_description, text, reason) => {
        await expect(readText(text)).rejects.toMatchObject({ reason });
    });

    test('a file over the size limit is rejected unread', async () => {
        const file = { name: 'Library.xml', size: MAX_RATINGS_FILE_SIZE + 1, readRange: jest.fn() };
        await expect(readRatingsFile(file)).rejects.toMatchObject({ reason: 'tooLarge' });
        expect(file.readRange).not.toHaveBeenCalled();
    });

    test.each([
        ['text', 'text'],
        ['nesting', '<ab>'],
    ])('XML at the size limit with endless %s is rejected early', async (_description, unit) => {
        const readRange = jest.fn(async (position: number, length: number) =>
            encodeText((position === 0 ? '<ab>' : '').padEnd(length, unit)),
        );

        const result = readRatingsFile({ name: 'Library.xml', size: MAX_RATINGS_FILE_SIZE, readRange });

        await expect(result).rejects.toMatchObject({ reason: 'unreadable' });
        expect(readRange.mock.calls.length).toBeLessThan(120);
    });

    test('a file over the track limit is rejected', async () => {
        const text = `title,artist,stars\n${'a,b,1\n'.repeat(MAX_RATINGS_FILE_TRACK_COUNT + 1)}`;
        await expect(readText(text)).rejects.toMatchObject({ reason: 'tooManyTracks' });
    });
});

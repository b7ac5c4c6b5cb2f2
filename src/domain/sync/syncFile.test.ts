import fc from 'fast-check';
import { PROPERTY_OPTIONS, ratingArbitrary } from '@dev/testing/arbitraries';
import { readFixture } from '@dev/testing/fixtures';
import { createStarsRating } from '@dev/testing/sync';
import { toPortableRating } from '../ratings/portableRating';
import { decodeText } from '../text/decodeText';
import { decodeSyncFile, encodeSyncFiles, isSyncFileName, MAX_SYNC_FILE_SIZE } from './syncFile';

const SAMPLE_TEXT = decodeText(readFixture('formats', 'sync-v1.json')).trim();

test('the stored sample of version 1 opens', () => {
    expect(decodeSyncFile(SAMPLE_TEXT).ratings).toMatchObject([
        { trackId: '8F3A61C2D94B07E5', title: 'Afterglow Avenue', stars: 4, love: 'love' },
        { trackId: 'café señal||181', artist: null, stars: 2, love: 'none' },
    ]);
});

test('decoding returns what was encoded', () => {
    fc.assert(
        fc.property(fc.array(ratingArbitrary), fc.string({ unit: 'binary' }), (records, title) => {
            const ratings = records.map((rating) => ({ ...rating, title }));
            const decoded = encodeSyncFiles(ratings, 'phone').flatMap(
                ({ text }) => decodeSyncFile(text).ratings,
            );
            expect(decoded.map(toPortableRating)).toEqual(ratings.map(toPortableRating));
        }),
        PROPERTY_OPTIONS,
    );
});

test('a file that is truncated anywhere is malformed', () => {
    fc.assert(
        fc.property(fc.nat(SAMPLE_TEXT.length - 1), (length) => {
            expect(decodeSyncFile(SAMPLE_TEXT.slice(0, length))).toEqual({
                status: 'malformed',
                ratings: [],
            });
        }),
        PROPERTY_OPTIONS,
    );
});

test('any other JSON is malformed', () => {
    fc.assert(
        fc.property(fc.json(), (text) => decodeSyncFile(text).status === 'malformed'),
        PROPERTY_OPTIONS,
    );
});

test('one invalid record rejects the whole file', () => {
    expect(decodeSyncFile(SAMPLE_TEXT.replace('"stars":2', '"stars":6')).ratings).toEqual([]);
});

test('a file holds at most 2,000 records', () => {
    const files = encodeSyncFiles(Array(4001).fill(createStarsRating('Canopy', 3)), 'phone');

    expect(files.map(({ text }) => decodeSyncFile(text).ratings.length)).toEqual([2000, 2000, 1]);
});

test('records that together exceed the size limit are split', () => {
    const rating = { ...createStarsRating('Canopy', 3), album: 'a'.repeat(MAX_SYNC_FILE_SIZE / 2) };

    expect(encodeSyncFiles([rating, rating], 'phone')).toHaveLength(2);
});

test.each([
    ['phone-k3x9q2m7ab41.json', true],
    ['phone-k3x9q2m7ab41 (conflicted copy).json', true],
    ['._phone-k3x9q2m7ab41.json', false],
    ['phone-k3x9q2m7ab41.json.part', false],
    ['package-lock.json', false],
])('isSyncFileName("%s") is %s', (name, expected) => {
    expect(isSyncFileName(name)).toBe(expected);
});

import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@dev/testing/arbitraries';
import { createTestTrack } from '@dev/testing/tracks';
import { compareTitles, findSectionStart, sortByTitle } from './titleOrder';

const createTracks = (titles: string[]) =>
    titles.map((title, index) => createTestTrack({ title, id: `file:${index}` }));

test('titles sort without case or accents, with other scripts and digits after Z', async () => {
    const sortedTracks = await sortByTitle(
        createTracks(['9 Pins', 'zebra', 'Ночь', 'Fog', 'Échappée', 'amber']),
    );

    expect(sortedTracks.map((track) => track.title)).toEqual([
        'amber',
        'Échappée',
        'Fog',
        'zebra',
        'Ночь',
        '9 Pins',
    ]);
});

test('the chunked sort equals a plain sort with compareTitles', async () => {
    const titleArbitrary = fc.string({
        unit: fc.constantFrom('a', 'B', ' ', '1', '(', 'é', '夜'),
        maxLength: 5,
    });
    await fc.assert(
        fc.asyncProperty(fc.array(titleArbitrary, { maxLength: 40, size: 'max' }), async (titles) => {
            const tracks = createTracks(titles);
            expect(await sortByTitle(tracks)).toEqual(tracks.slice().sort(compareTitles));
        }),
        PROPERTY_OPTIONS,
    );
});

test.each([
    ['a letter starts at its first title', 'C', 1],
    ['a letter without titles starts at the next one', 'D', 3],
    ['# starts after Z', '#', 4],
])('in the A–Z index, %s', (_behavior, label, expectedIndex) => {
    const tracks = createTracks(['Amber', 'Canopy', 'Crossing', 'Zebra', 'Ночь', '9 Pins']);

    expect(findSectionStart(tracks, label)).toBe(expectedIndex);
});

test('a letter after the last title leads to the last row', () => {
    expect(findSectionStart(createTracks(['Amber', 'Canopy']), 'X')).toBe(1);
});

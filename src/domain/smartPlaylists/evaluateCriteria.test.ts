import { createTestTrack } from '@dev/testing/tracks';
import type { TrackLookup } from '../browse/trackLookup';
import { UNRATED, type RatingValues } from '../ratings/rating';
import { compileCriteria, findMatches } from './evaluateCriteria';
import type { Rule } from './rule';
import { createSmartPlaylist, type Criteria } from './smartPlaylist';

const DAY_MS = 86_400_000;
const NOW_MS = 1000 * DAY_MS;
const getTimeDaysAgo = (dayCount: number) => NOW_MS - dayCount * DAY_MS;

const TRACKS = [
    createTestTrack({
        id: 'library:1',
        source: 'library',
        title: 'A',
        artist: 'Señal',
        album: 'Low Sun',
        genre: 'Électro',
        format: 'm4a',
        addedAt: getTimeDaysAgo(100),
        libraryPlayStats: { playCount: 7, lastPlayedAt: getTimeDaysAgo(40) },
    }),
    createTestTrack({
        title: 'B',
        artist: 'Señal Dos',
        album: 'Thin Air',
        genre: 'Folk',
        format: 'flac',
        addedAt: getTimeDaysAgo(30),
        libraryPlayStats: { playCount: 2, lastPlayedAt: getTimeDaysAgo(1) },
    }),
    createTestTrack({ source: 'midi', title: 'C', artist: null, format: 'mid', addedAt: getTimeDaysAgo(2) }),
    createTestTrack({ title: 'D', addedAt: getTimeDaysAgo(100) }),
];

const RATINGS: Record<string, RatingValues> = {
    A: { stars: 3, love: 'dislike' },
    B: { stars: 5, love: 'love' },
    D: { stars: 3, love: 'none' },
};

const LOOKUP: TrackLookup = {
    getRating: (track) => RATINGS[track.title] ?? UNRATED,
    getPlayStats: (track) => track.libraryPlayStats,
};

/** Returns the one-letter titles of the matches, joined. */
async function evaluateTitles(criteria: Partial<Criteria>): Promise<string> {
    const compiled = compileCriteria(createSmartPlaylist('Test', criteria), LOOKUP, NOW_MS);
    return (await findMatches(TRACKS, compiled)).map((track) => track.title).join('');
}

test.each<Rule & { expected: string }>([
    { field: 'stars', op: 'gte', value: 3, expected: 'ABD' },
    { field: 'stars', op: 'lte', value: 3, expected: 'ACD' },
    { field: 'stars', op: 'eq', value: 0, expected: 'C' },
    { field: 'stars', op: 'neq', value: 3, expected: 'BC' },
    { field: 'love', op: 'eq', value: 'love', expected: 'B' },
    { field: 'love', op: 'neq', value: 'dislike', expected: 'BCD' },
    { field: 'artist', op: 'eq', value: 'SENAL', expected: 'A' },
    { field: 'artist', op: 'neq', value: 'señal', expected: 'BCD' },
    { field: 'artist', op: 'contains', value: 'ena', expected: 'AB' },
    { field: 'album', op: 'contains', value: 'AIR', expected: 'B' },
    { field: 'genre', op: 'eq', value: 'electro', expected: 'A' },
    { field: 'format', op: 'eq', value: 'mid', expected: 'C' },
    { field: 'format', op: 'neq', value: 'flac', expected: 'ACD' },
    { field: 'playCount', op: 'gte', value: 2, expected: 'AB' },
    { field: 'playCount', op: 'eq', value: 0, expected: 'CD' },
    { field: 'lastPlayedAt', op: 'withinDays', value: 30, expected: 'B' },
    { field: 'lastPlayedAt', op: 'withinDays', value: 99_999, expected: 'AB' },
    { field: 'lastPlayedAt', op: 'notWithinDays', value: 30, expected: 'ACD' },
    { field: 'addedAt', op: 'withinDays', value: 30, expected: 'BC' },
    { field: 'addedAt', op: 'notWithinDays', value: 30, expected: 'AD' },
])('the rule $field $op $value matches $expected', async ({ expected, ...rule }) => {
    expect(await evaluateTitles({ rules: [rule] })).toBe(expected);
});

const TWO_RULES: Rule[] = [
    { field: 'stars', op: 'eq', value: 3 },
    { field: 'playCount', op: 'gte', value: 1 },
];

test.each<[string, Partial<Criteria>, string]>([
    ['"all" needs every rule', { match: 'all', rules: TWO_RULES }, 'A'],
    ['"any" needs one rule', { match: 'any', rules: TWO_RULES }, 'ABD'],
    ['"all" without rules matches everything', { match: 'all' }, 'ABCD'],
    ['"any" without rules matches everything', { match: 'any' }, 'ABCD'],
    ['the source "library" leaves out files', { source: 'library' }, 'A'],
    ['the source "files" includes MIDI', { source: 'files' }, 'BCD'],
    ['the source also restricts "any"', { source: 'files', match: 'any', rules: TWO_RULES }, 'BD'],
    ['the rating sort descends, with ties by title', { sort: 'rating' }, 'BADC'],
    ['the added sort descends, with ties by title', { sort: 'added' }, 'CBAD'],
    ['the last played sort puts unplayed tracks last', { sort: 'lastPlayed' }, 'BACD'],
])('%s', async (_behavior, criteria, expectedTitles) => {
    expect(await evaluateTitles(criteria)).toBe(expectedTitles);
});

test('random seeds reach every order', async () => {
    const orders = Array.from({ length: 500 }, (_, index) =>
        evaluateTitles({ sort: 'random', randomSeed: `${index}-random-seed` }),
    );

    expect(new Set(await Promise.all(orders)).size).toBe(24);
});

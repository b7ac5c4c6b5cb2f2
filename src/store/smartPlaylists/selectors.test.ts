import type { UnknownAction } from '@reduxjs/toolkit';
import fc from 'fast-check';
import { loveArbitrary, PROPERTY_OPTIONS, starsArbitrary } from '@dev/testing/arbitraries';
import { createTestTrack } from '@dev/testing/tracks';
import { buildBrowseIndex } from '@/domain/browse/browseIndex';
import { createRating, UNRATED, type RatingValues } from '@/domain/ratings/rating';
import type { Rule } from '@/domain/smartPlaylists/rule';
import {
    createSmartPlaylist,
    MATCH_MODES,
    SMART_PLAYLIST_SORTS,
    type Criteria,
} from '@/domain/smartPlaylists/smartPlaylist';
import { TEMPLATES } from '@/domain/smartPlaylists/templates';
import { browseIndexBuilt } from '../browseIndex/slice';
import { importedTracksStored } from '../importedTracks/slice';
import { playStatsStored } from '../playStats/slice';
import { ratingLinksDerived } from '../ratingLinks/slice';
import { ratingDeleted, ratingsChanged } from '../ratings/slice';
import { rootReducer } from '../rootReducer';
import { selectAllTracks } from '../tracks/selectors';
import type { RootState } from '../types';
import { loadSmartPlaylistTracks } from './selectors';

/** The rating key of each track is its title, so the two tracks titled A share a rating. */
const TRACKS = 'AABCDEFG'.split('').map((title, index) => ({
    ...createTestTrack({ id: `file:${index}`, title, addedAt: index % 3 }),
    ratingKey: title,
}));
const LINKED_KEY = 'key of B on another device';

async function createIndexedState(): Promise<RootState> {
    const actions = [importedTracksStored(TRACKS), ratingLinksDerived(new Map([['B', [LINKED_KEY]]]))];
    const state = applyActions(rootReducer(undefined, { type: 'init' }), actions);
    return rootReducer(state, browseIndexBuilt(await buildBrowseIndex(selectAllTracks(state))));
}

function applyActions(state: RootState, actions: UnknownAction[]): RootState {
    return actions.reduce<RootState>(rootReducer, state);
}

function createRatingAction(ratingKey: string, values: Partial<RatingValues>, updatedAt = 1): UnknownAction {
    const rating = createRating(
        { target: { ...createTestTrack(), ratingKey }, values },
        { updatedAt, deviceId: 'a' },
    );
    return ratingsChanged({
        changes: [{ rating, previous: UNRATED, current: rating }],
        origin: 'phone',
        batchId: '',
        appliedAt: updatedAt,
    });
}

async function loadTitles(state: RootState, criteria: Criteria): Promise<string[]> {
    return (await loadSmartPlaylistTracks(state, criteria)).map((track) => track.title);
}

const ratingKeyArbitrary = fc.constantFrom(LINKED_KEY, ...TRACKS.map((track) => track.ratingKey));

const actionArbitrary = fc.oneof(
    {
        weight: 5,
        arbitrary: fc
            .tuple(
                ratingKeyArbitrary,
                fc.record({ stars: starsArbitrary, love: loveArbitrary }),
                fc.integer({ min: 1, max: 9 }),
            )
            .map((parameters) => createRatingAction(...parameters)),
    },
    ratingKeyArbitrary.map((ratingKey) => ratingDeleted({ ratingKey, deletedAt: 0 })),
    fc
        .tuple(
            fc.constantFrom(...TRACKS.map((track) => track.id)),
            fc.record({ playCount: fc.nat(5), lastPlayedAt: fc.nat(3) }),
        )
        .map((entry) => playStatsStored([entry])),
);

const ruleArbitrary: fc.Arbitrary<Rule> = fc.oneof(
    fc.record({
        field: fc.constantFrom('stars', 'playCount'),
        op: fc.constantFrom('eq', 'neq', 'gte', 'lte'),
        value: starsArbitrary,
    }),
    fc.record({ field: fc.constant('love'), op: fc.constantFrom('eq', 'neq'), value: loveArbitrary }),
);

const criteriaArbitrary: fc.Arbitrary<Criteria> = fc.record({
    source: fc.constant('both'),
    match: fc.constantFrom(...MATCH_MODES),
    rules: fc.array(ruleArbitrary, { maxLength: 2 }),
    sort: fc.constantFrom(...SMART_PLAYLIST_SORTS),
    limit: fc.option(fc.integer({ min: 1, max: TRACKS.length }), { freq: 2 }),
    randomSeed: fc.string(),
});

test('a playlist updated after each rating equals a full evaluation', async () => {
    const initialState = await createIndexedState();
    const stepsArbitrary = fc.array(fc.array(actionArbitrary, { minLength: 1, maxLength: 3 }), {
        minLength: 10,
    });

    await fc.assert(
        fc.asyncProperty(criteriaArbitrary, stepsArbitrary, async (criteria, steps) => {
            let state = initialState;
            for (const actions of steps) {
                state = applyActions(state, actions);
                // A copy of the criteria has no earlier evaluation to update.
                const expectedTracks = await loadSmartPlaylistTracks(state, { ...criteria });
                expect(await loadSmartPlaylistTracks(state, criteria)).toEqual(expectedTracks);
            }
        }),
        PROPERTY_OPTIONS,
    );
});

test('a rating that does not affect a playlist keeps its array', async () => {
    const playlist = createSmartPlaylist('Top Rated', TEMPLATES.topRated);
    const state = rootReducer(await createIndexedState(), createRatingAction('C', { stars: 5 }));
    const tracks = await loadSmartPlaylistTracks(state, playlist);

    const ratedState = rootReducer(state, createRatingAction('D', { stars: 2 }));

    expect(await loadSmartPlaylistTracks(ratedState, playlist)).toBe(tracks);
});

test('the limit applies after sorting', async () => {
    const state = rootReducer(await createIndexedState(), createRatingAction('G', { stars: 5 }));

    expect(await loadTitles(state, createSmartPlaylist('Best', { sort: 'rating', limit: 1 }))).toEqual(['G']);
});

test('a linked rating counts', async () => {
    const state = rootReducer(await createIndexedState(), createRatingAction(LINKED_KEY, { stars: 5 }));

    expect(await loadTitles(state, createSmartPlaylist('Top Rated', TEMPLATES.topRated))).toEqual(['B']);
});

test('a rule evaluates a dislike while sync is off', async () => {
    const state = rootReducer(await createIndexedState(), createRatingAction('C', { love: 'dislike' }));
    const playlist = createSmartPlaylist('Disliked', {
        rules: [{ field: 'love', op: 'eq', value: 'dislike' }],
    });

    expect(await loadTitles(state, playlist)).toEqual(['C']);
});

test('a new track matches before the index has been rebuilt', async () => {
    const state = rootReducer(
        await createIndexedState(),
        importedTracksStored([createTestTrack({ title: 'New' })]),
    );

    expect(await loadTitles(state, createSmartPlaylist('Everything', {}))).toContain('New');
});

test('a track leaves a date rule as time passes', async () => {
    const stats = { playCount: 1, lastPlayedAt: Date.now() };
    const state = rootReducer(await createIndexedState(), playStatsStored([['file:3', stats]]));
    const playlist = createSmartPlaylist('Today', {
        rules: [{ field: 'lastPlayedAt', op: 'withinDays', value: 1 }],
    });
    expect(await loadTitles(state, playlist)).toEqual(['C']);

    jest.useFakeTimers({ now: Date.now() + 25 * 3_600_000 });

    expect(await loadTitles(state, playlist)).toEqual([]);
});

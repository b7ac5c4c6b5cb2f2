import fc from 'fast-check';
import { readFixture, readJsonFixture } from '@dev/testing/fixtures';
import { createTestTrack } from '@dev/testing/tracks';
import { mergeRatings } from '../ratings/mergeRatings';
import { isPortableRating } from '../ratings/portableRating';
import { computeEditTime, createRating, type Love } from '../ratings/rating';
import { decodeText } from '../text/decodeText';
import { renameTrack } from '../tracks/track';
import { convertEventToRating, parseRatingEvent, type RatingEvent } from './ratingEvent';
import { createCompanionTrack, createSnapshot } from './snapshot';

interface MergeCase {
    description: string;
    eventIds: string[];
    expectedStars: number;
    expectedLove: Love;
}

interface TapCase {
    description: string;
    nowMs: number;
    expectedValues: RatingEvent['values'];
    expectedUpdatedAt: number;
}

/** The track and the rating of snapshot.json. */
const TRACK = renameTrack(
    createTestTrack({
        id: 'file:1',
        title: 'Café Señal',
        artist: 'Harbor Lights',
        album: '夜の港',
        durationMs: 245_000,
    }),
    'Café Señal (Live)',
);
const VERSION = { updatedAt: 1_700_000_000_000, deviceId: 'phone' };
const RATING = createRating({ target: TRACK, values: { stars: 4 } }, VERSION);

function readFixtureText(directory: string, name: string): string {
    return decodeText(readFixture(`companion/${directory}`, `${name}.json`));
}

function parseRating(json: string) {
    return convertEventToRating(parseRatingEvent(json), VERSION.deviceId);
}

describe('a snapshot', () => {
    test('of a renamed track equals its fixture', () => {
        const snapshot = createSnapshot(createCompanionTrack(TRACK, RATING), true);

        expect(snapshot).toEqual(readJsonFixture('companion', 'snapshot.json'));
    });

    test('without a track equals its fixture', () => {
        expect(createSnapshot(null, false)).toEqual(readJsonFixture('companion', 'snapshot_empty.json'));
    });

    test('never shows a dislike', () => {
        const dislike = createRating({ target: TRACK, values: { love: 'dislike' } }, VERSION);

        expect(createCompanionTrack(TRACK, dislike).love).toBe('none');
    });
});

describe('a rating event', () => {
    test.each(readJsonFixture<MergeCase[]>('companion', 'merges.json'))(
        'merges as the widget predicts: $description',
        ({ eventIds, expectedStars, expectedLove }) => {
            const ratings = eventIds
                .map((id) => parseRating(readFixtureText('events', id)))
                .filter(({ trackId }) => trackId === RATING.trackId);

            expect(ratings.reduce(mergeRatings, RATING)).toMatchObject({
                stars: expectedStars,
                love: expectedLove,
            });
        },
    );

    test.each(readJsonFixture<TapCase[]>('companion', 'taps.json'))(
        'has the timestamp of the same tap in the app: $description',
        ({ nowMs, expectedValues, expectedUpdatedAt }) => {
            expect(computeEditTime(RATING, expectedValues, nowMs)).toBe(expectedUpdatedAt);
        },
    );

    test('may omit the keys of null values', () => {
        const { target } = parseRatingEvent(readFixtureText('events', 'other_track'));

        expect(target).toMatchObject({ artist: null, album: null, catalogId: null });
    });

    test.each([
        'dislike',
        'half_star',
        'no_field',
        'no_target',
        'path_in_id',
        'six_stars',
        'truncated',
        'two_fields',
        'unknown_version',
    ])('is rejected if malformed: %s', (name) => {
        const json = readFixtureText('malformed', name);

        expect(() => parseRatingEvent(json)).toThrow();
    });

    test('with an arbitrary field is rejected or yields a record that sync accepts', () => {
        const event = readJsonFixture<RatingEvent>('companion/events', 'stars_5.json');
        const fieldNames = fc.constantFrom('updatedAt', 'values', ...Object.keys(event.target));
        const fieldValues = fc.oneof(fc.jsonValue(), fc.maxSafeInteger(), fc.constant('__proto__'));

        function isSafe(name: string, value: unknown): boolean {
            const json = JSON.stringify({
                ...event,
                target: { ...event.target, [name]: value },
                [name]: value,
            });
            try {
                return isPortableRating(parseRating(json));
            } catch {
                return true;
            }
        }

        fc.assert(fc.property(fieldNames, fieldValues, isSafe), { seed: 1, numRuns: 1000 });
    });
});

import { millisecondsInDay } from 'date-fns/constants';
import type { TrackLookup } from '../browse/trackLookup';
import { foldText } from '../text/foldText';
import type { Track } from '../tracks/track';
import type { Rule } from './rule';

export type TrackPredicate = (track: Track) => boolean;

const COMPARISONS = {
    eq: (actual: unknown, expected: unknown) => actual === expected,
    neq: (actual: unknown, expected: unknown) => actual !== expected,
    gte: (actual: number, expected: number) => actual >= expected,
    lte: (actual: number, expected: number) => actual <= expected,
    contains: (actual: string, expected: string) => actual.includes(expected),
    withinDays: (timeMs: number | null, startMs: number) => timeMs !== null && timeMs >= startMs,
    notWithinDays: (timeMs: number | null, startMs: number) => timeMs === null || timeMs < startMs,
};

function createPredicate<Actual, Expected>(
    readValue: (track: Track) => Actual,
    compareValues: (actual: Actual, expected: Expected) => boolean,
    expected: Expected,
): TrackPredicate {
    return (track) => compareValues(readValue(track), expected);
}

/** A library has few distinct genres, so the returned function folds each one once. */
function createGenreReader(): (track: Track) => string {
    const foldedGenres = new Map<string | null, string>();
    return ({ genre }) => {
        let foldedGenre = foldedGenres.get(genre);
        if (foldedGenre === undefined) {
            foldedGenre = foldText(genre ?? '');
            foldedGenres.set(genre, foldedGenre);
        }
        return foldedGenre;
    };
}

/** Returns the test of `rule`. Days count back from `nowMs`. */
export function compileRule({ field, op, value }: Rule, lookup: TrackLookup, nowMs: number): TrackPredicate {
    const { getRating, getPlayStats } = lookup;
    switch (field) {
        case 'stars':
            return createPredicate((track) => getRating(track).stars, COMPARISONS[op], value);
        case 'love':
            return createPredicate((track) => getRating(track).love, COMPARISONS[op], value);
        case 'artist':
            return createPredicate((track) => track.foldedArtist, COMPARISONS[op], foldText(value));
        case 'album':
            return createPredicate((track) => track.foldedAlbum, COMPARISONS[op], foldText(value));
        case 'genre':
            return createPredicate(createGenreReader(), COMPARISONS[op], foldText(value));
        case 'format':
            return createPredicate((track) => track.format, COMPARISONS[op], value);
        case 'playCount':
            return createPredicate((track) => getPlayStats(track).playCount, COMPARISONS[op], value);
        case 'lastPlayedAt':
            return createPredicate(
                (track) => getPlayStats(track).lastPlayedAt,
                COMPARISONS[op],
                nowMs - value * millisecondsInDay,
            );
        case 'addedAt':
            return createPredicate(
                (track) => track.addedAt,
                COMPARISONS[op],
                nowMs - value * millisecondsInDay,
            );
    }
}

import { matchesSource } from '../browse/sourceFilter';
import { compareTitles } from '../browse/titleOrder';
import type { TrackLookup } from '../browse/trackLookup';
import { createSortValueReader } from '../browse/trackSorts';
import { findLowerBound, sortDescendingInChunks } from '../collections/sorting';
import { hashText } from '../text/hashText';
import type { Track } from '../tracks/track';
import { compileRule, type TrackPredicate } from './compileRule';
import type { Criteria } from './smartPlaylist';

/** Criteria bound to one state of the ratings and play counts, and to one time. */
export interface CompiledCriteria {
    isMatch: TrackPredicate;
    /** Tracks descend by this number, with ties by title. */
    getSortValue: (track: Track) => number;
}

function compileSort({ sort, randomSeed }: Criteria, lookup: TrackLookup): (track: Track) => number {
    switch (sort) {
        case 'title':
            return () => 0;
        case 'random':
            // With the seed last, ids that differ only at their end still get unrelated hashes.
            return (track) => hashText(track.id + randomSeed);
        default:
            return createSortValueReader(sort, lookup);
    }
}

function combinePredicates(predicates: TrackPredicate[], match: Criteria['match']): TrackPredicate {
    if (predicates.length === 0) {
        return () => true;
    }
    return predicates.reduce((left, right) =>
        match === 'all' ? (track) => left(track) && right(track) : (track) => left(track) || right(track),
    );
}

export function compileCriteria(criteria: Criteria, lookup: TrackLookup, nowMs: number): CompiledCriteria {
    const { source, match, rules } = criteria;
    const matchesRules = combinePredicates(
        rules.map((rule) => compileRule(rule, lookup, nowMs)),
        match,
    );
    return {
        isMatch: (track) => matchesSource(track, source) && matchesRules(track),
        getSortValue: compileSort(criteria, lookup),
    };
}

/** Returns every matching track, sorted. `tracksByTitle` must be in the order of `compareTitles`. */
export function findMatches(
    tracksByTitle: readonly Track[],
    { isMatch, getSortValue }: CompiledCriteria,
): Promise<Track[]> {
    return sortDescendingInChunks(tracksByTitle, (track) => (isMatch(track) ? getSortValue(track) : null));
}

function findSortedIndex(
    matches: readonly Track[],
    track: Track,
    { getSortValue }: CompiledCriteria,
): number {
    const sortValue = getSortValue(track);
    return findLowerBound(
        matches,
        (other) => (sortValue - getSortValue(other) || compareTitles(other, track)) < 0,
    );
}

/**
 * Turns the `matches` of `previous` into those of `current`, given the distinct tracks whose values differ
 * between the two. Returns `matches` itself if no track enters, leaves or moves.
 */
export function updateMatches(
    matches: Track[],
    changedTracks: readonly Track[],
    previous: CompiledCriteria,
    current: CompiledCriteria,
): Track[] {
    const getPosition = (track: Track, { isMatch, getSortValue }: CompiledCriteria) =>
        isMatch(track) ? getSortValue(track) : null;
    const movedTracks = changedTracks.filter(
        (track) => getPosition(track, previous) !== getPosition(track, current),
    );
    if (movedTracks.length === 0) {
        return matches;
    }

    const updatedMatches = matches.slice();
    for (const track of movedTracks.filter(previous.isMatch)) {
        updatedMatches.splice(findSortedIndex(updatedMatches, track, previous), 1);
    }
    for (const track of movedTracks.filter(current.isMatch)) {
        updatedMatches.splice(findSortedIndex(updatedMatches, track, current), 0, track);
    }
    return updatedMatches;
}

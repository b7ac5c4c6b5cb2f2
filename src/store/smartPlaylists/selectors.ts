import { weakMapMemoize } from '@reduxjs/toolkit';
import { listChangedKeys } from '@/domain/collections/shardedMap';
import { compileCriteria, findMatches, updateMatches } from '@/domain/smartPlaylists/evaluateCriteria';
import type { Criteria } from '@/domain/smartPlaylists/smartPlaylist';
import type { Track } from '@/domain/tracks/track';
import {
    createTrackLookup,
    selectLookupState,
    selectTrackLookup,
    type LookupState,
} from '../browse/trackLookups';
import { loadTracksByTitle, selectIsBrowseIndexCurrent } from '../browseIndex/selectors';
import { createSingleEntrySelector } from '../createSingleEntrySelector';
import { selectAllTracks, selectTrack } from '../tracks/selectors';
import type { RootState } from '../types';

/** The result of some criteria, with the inputs that it was computed from. */
interface Evaluation {
    lookupState: LookupState;
    nowMs: number;
    /** Every matching track, sorted. */
    matches: Track[];
}

/** How long an evaluation's clock stays valid for the rules that count days. */
const MAX_EVALUATION_AGE_MS = 10 * 60_000;

/** Each changed track shifts the list, so past this many a full evaluation is faster. */
const MAX_INCREMENTAL_CHANGES = 30;

/** The last evaluation of each criteria object. It starts empty whenever the device's tracks change. */
const selectEvaluationCache = createSingleEntrySelector(
    [selectAllTracks],
    () => new WeakMap<Criteria, Evaluation>(),
);

/** For the key of each linked record, the rating key of the local track that shows it. */
const selectLinkTargets = createSingleEntrySelector([(state: RootState) => state.ratingLinks], (links) => {
    const targets = new Map<string, string>();
    links.forEach((linkedKeys, ratingKey) => linkedKeys.forEach((key) => targets.set(key, ratingKey)));
    return targets;
});

/** Lists the tracks whose rating or plays changed since `previous`, or `null` if that is no shortcut. */
function listChangedTracks(previous: LookupState, state: RootState): Track[] | null {
    if (previous.ratingLinks !== state.ratingLinks || !selectIsBrowseIndexCurrent(state)) {
        return null;
    }
    const ratingKeys = listChangedKeys(previous.ratings, state.ratings);
    const playedTrackIds =
        previous.playStats === state.playStats ? [] : listChangedKeys(previous.playStats, state.playStats);
    if (ratingKeys.length + playedTrackIds.length > MAX_INCREMENTAL_CHANGES) {
        return null;
    }
    const { tracksByRatingKey } = state.browseIndex;
    const ratedTracks = ratingKeys.flatMap(
        (key) =>
            tracksByRatingKey.get(key) ??
            tracksByRatingKey.get(selectLinkTargets(state).get(key) ?? key) ??
            [],
    );
    const playedTracks = playedTrackIds.flatMap((trackId) => selectTrack(state, trackId) ?? []);
    return Array.from(new Set([...ratedTracks, ...playedTracks]));
}

async function evaluateFully(state: RootState, criteria: Criteria): Promise<Evaluation> {
    const nowMs = Date.now();
    const compiled = compileCriteria(criteria, selectTrackLookup(state), nowMs);
    return {
        lookupState: selectLookupState(state),
        nowMs,
        matches: await findMatches(await loadTracksByTitle(state), compiled),
    };
}

/** Brings `previous` up to date by re-testing only the changed tracks. Returns `null` if it cannot. */
function updateEvaluation(previous: Evaluation, state: RootState, criteria: Criteria): Evaluation | null {
    const { nowMs } = previous;
    if (Math.abs(Date.now() - nowMs) > MAX_EVALUATION_AGE_MS) {
        return null;
    }
    const lookupState = selectLookupState(state);
    if (lookupState === previous.lookupState) {
        return previous;
    }
    const changedTracks = listChangedTracks(previous.lookupState, state);
    if (!changedTracks) {
        return null;
    }
    const matches = updateMatches(
        previous.matches,
        changedTracks,
        compileCriteria(criteria, createTrackLookup(previous.lookupState), nowMs),
        compileCriteria(criteria, createTrackLookup(lookupState), nowMs),
    );
    return { lookupState, nowMs, matches };
}

const applyLimit = weakMapMemoize((matches: Track[], limit: number | null) =>
    limit === null ? matches : matches.slice(0, limit),
);

/** Lists the tracks of a smart playlist. Pass the same `criteria` object to get incremental updates. */
export async function loadSmartPlaylistTracks(state: RootState, criteria: Criteria): Promise<Track[]> {
    const cache = selectEvaluationCache(state);
    const previous = cache.get(criteria);
    const evaluation =
        (previous && updateEvaluation(previous, state, criteria)) ?? (await evaluateFully(state, criteria));
    cache.set(criteria, evaluation);
    return applyLimit(evaluation.matches, criteria.limit);
}

import { processInChunks } from '@/domain/async/processInChunks';
import type { TrackReference } from '@/domain/backup/backup';
import { listEntries } from '@/domain/collections/shardedMap';
import type { ScheduleDefinition } from '@/domain/schedules/schedule';
import { findMatchingTrack, type MatchTrack } from '@/domain/tracks/createTrackMatcher';
import { selectLibraryTrack } from '../library/selectors';
import { selectAttachedLyrics } from '../lyrics/selectors';
import { lyricsRemoved } from '../lyrics/slice';
import { playlistTracksChanged } from '../playlistTracks/slice';
import { playStatsStored } from '../playStats/slice';
import { unresolvedReferencesChanged } from '../recovery/slice';
import { scheduleUpdated, selectSchedules } from '../schedules/slice';
import { selectAllTracks, selectTrackMatcher } from '../tracks/selectors';
import type { AppThunk, RootState } from '../types';
import { attachMissingLyrics, mergePlayStats } from './mergeTrackData';

function selectLocalTrackId(
    state: RootState,
    reference: TrackReference,
    matchTrack: MatchTrack,
): string | undefined {
    return (selectLibraryTrack(state, reference.id) ?? matchTrack(reference))?.id;
}

/** Returns the id that the target of a restored schedule has on this device. */
export function selectLocalTargetId(state: RootState, { targetId }: ScheduleDefinition): string {
    const reference = state.recovery.unresolvedReferences.find(({ id }) => id === targetId);
    const matchTrack: MatchTrack = (query) => findMatchingTrack(selectAllTracks(state), query);
    return (reference && selectLocalTrackId(state, reference, matchTrack)) ?? targetId;
}

/** `localIds` maps each id from another device to the id of the same track here. */
function replaceTrackIds(localIds: ReadonlyMap<string, string>): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const getLocalId = (trackId: string) => localIds.get(trackId) ?? trackId;
        for (const [playlistId, storedIds] of Object.entries(getState().playlistTracks)) {
            if (storedIds.some((trackId) => localIds.has(trackId))) {
                const trackIds = Array.from(new Set(storedIds.map(getLocalId)));
                dispatch(playlistTracksChanged({ playlistId, trackIds }));
            }
        }
        for (const { trackId, text } of selectAttachedLyrics(getState())) {
            if (localIds.has(trackId)) {
                dispatch(attachMissingLyrics([{ trackId: getLocalId(trackId), text }]));
                dispatch(lyricsRemoved({ trackId, kind: 'lrc' }));
            }
        }
        const playStats = listEntries(getState().playStats).filter(([trackId]) => localIds.has(trackId));
        await dispatch(mergePlayStats(playStats.map(([trackId, stats]) => [getLocalId(trackId), stats])));
        dispatch(playStatsStored(playStats.map(([trackId]) => [trackId, undefined])));
    };
}

/**
 * Points restored schedules, playlists, lyrics and play counts at this device's tracks. A reference without
 * a match waits for a later scan. Schedules change synchronously, before their targets count as missing.
 */
export function relinkTracks(): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        for (const schedule of selectSchedules(getState())) {
            const targetId = selectLocalTargetId(getState(), schedule);
            if (targetId !== schedule.targetId) {
                dispatch(scheduleUpdated({ id: schedule.id, targetId }));
            }
        }

        if (getState().recovery.unresolvedReferences.length === 0) {
            return;
        }
        const matchTrack = await selectTrackMatcher(getState());
        const resolvedIds = new Set<string>();
        const changedIds = new Map<string, string>();
        await processInChunks(getState().recovery.unresolvedReferences, (references) => {
            for (const reference of references) {
                const localId = selectLocalTrackId(getState(), reference, matchTrack);
                if (localId === undefined) {
                    continue;
                }
                resolvedIds.add(reference.id);
                if (localId !== reference.id) {
                    changedIds.set(reference.id, localId);
                }
            }
        });
        if (resolvedIds.size > 0) {
            await dispatch(replaceTrackIds(changedIds));
            const references = getState().recovery.unresolvedReferences;
            dispatch(unresolvedReferencesChanged(references.filter(({ id }) => !resolvedIds.has(id))));
        }
    };
}

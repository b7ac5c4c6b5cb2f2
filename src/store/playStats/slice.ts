import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { updateEntries, type EntryUpdate, type ShardedMap } from '@/domain/collections/shardedMap';
import type { PlayStats } from '@/domain/tracks/playStats';
import { importedTrackDeleted } from '../importedTracks/slice';

export const playStatsStored = createAction<EntryUpdate<PlayStats>[]>('playStats/playStatsStored');

/** Play counts by track id. They are kept apart from tracks, so that a play changes no track list. */
export function playStatsReducer(
    state: ShardedMap<PlayStats> = {},
    action: UnknownAction,
): ShardedMap<PlayStats> {
    if (playStatsStored.match(action)) {
        return updateEntries(state, action.payload);
    }
    if (importedTrackDeleted.match(action)) {
        return updateEntries(state, [[action.payload.id, undefined]]);
    }
    return state;
}

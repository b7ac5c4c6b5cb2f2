import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { updateEntries, type ShardedMap } from '@/domain/collections/shardedMap';
import type { ImportedTrack } from '@/domain/files/importedTrack';
import type { Track } from '@/domain/tracks/track';

export const importedTracksStored = createAction<ImportedTrack[]>('importedTracks/importedTracksStored');
export const importedTrackDeleted = createAction<Track>('importedTracks/importedTrackDeleted');

/** The tracks of imported audio and MIDI files, by track id. */
export function importedTracksReducer(
    state: ShardedMap<ImportedTrack> = {},
    action: UnknownAction,
): ShardedMap<ImportedTrack> {
    if (importedTracksStored.match(action)) {
        return updateEntries(
            state,
            action.payload.map((track) => [track.id, track]),
        );
    }
    if (importedTrackDeleted.match(action)) {
        return updateEntries(state, [[action.payload.id, undefined]]);
    }
    return state;
}

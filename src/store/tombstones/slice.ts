import type { UnknownAction } from '@reduxjs/toolkit';
import { listEntries, updateEntries, type ShardedMap } from '@/domain/collections/shardedMap';
import type { Track } from '@/domain/tracks/track';
import { importedTracksStored } from '../importedTracks/slice';
import { libraryChanged } from '../library/slice';
import { ratingDeleted } from '../ratings/slice';

function removeTombstones(state: ShardedMap<number>, tracks: readonly Track[]): ShardedMap<number> {
    const tombstones = new Map(listEntries(state));
    const returnedTracks =
        tombstones.size === 0 ? [] : tracks.filter((track) => tombstones.has(track.ratingKey));
    return updateEntries(
        state,
        returnedTracks.map((track) => [track.ratingKey, undefined]),
    );
}

/**
 * The deletion time of each deleted file's rating, by rating key. It is removed when an import or a scan
 * brings a track with that key, whose ratings it would block.
 */
export function tombstonesReducer(state: ShardedMap<number> = {}, action: UnknownAction): ShardedMap<number> {
    if (ratingDeleted.match(action)) {
        return updateEntries(state, [[action.payload.ratingKey, action.payload.deletedAt]]);
    }
    if (importedTracksStored.match(action)) {
        return removeTombstones(state, action.payload);
    }
    if (libraryChanged.match(action) && action.payload.tracks) {
        return removeTombstones(state, action.payload.tracks);
    }
    return state;
}

import type { UnknownAction } from '@reduxjs/toolkit';
import { getEntry, updateEntries, type ShardedMap } from '@/domain/collections/shardedMap';
import { importedTracksStored } from '../importedTracks/slice';
import { ratingDeleted } from '../ratings/slice';

/** The deletion time of each deleted file's rating, by rating key. Importing the file again removes it. */
export function tombstonesReducer(state: ShardedMap<number> = {}, action: UnknownAction): ShardedMap<number> {
    if (ratingDeleted.match(action)) {
        return updateEntries(state, [[action.payload.ratingKey, action.payload.deletedAt]]);
    }
    if (importedTracksStored.match(action)) {
        const reimportedTracks = action.payload.filter(
            (track) => getEntry(state, track.ratingKey) !== undefined,
        );
        return updateEntries(
            state,
            reimportedTracks.map((track) => [track.ratingKey, undefined]),
        );
    }
    return state;
}

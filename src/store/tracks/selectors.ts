import { getEntry, listValues } from '@/domain/collections/shardedMap';
import { createTrackMatcher } from '@/domain/tracks/createTrackMatcher';
import { isLibraryTrackId, type Track } from '@/domain/tracks/track';
import { createSingleEntrySelector } from '../createSingleEntrySelector';
import {
    selectCanPlayCatalogTrack,
    selectIsLibrarySettled,
    selectLibraryTrack,
    selectLibraryTracks,
} from '../library/selectors';
import type { RootState } from '../types';

export const selectImportedTracks = createSingleEntrySelector(
    [(state: RootState) => state.importedTracks],
    (importedTracks) => listValues(importedTracks),
);

/** The tracks of the system library, then the imported ones, in no particular order. */
export const selectAllTracks = createSingleEntrySelector(
    [selectLibraryTracks, selectImportedTracks],
    (libraryTracks, importedTracks): Track[] => libraryTracks.concat(importedTracks),
);

export const selectTrackMatcher = createSingleEntrySelector([selectAllTracks], (tracks) =>
    createTrackMatcher(tracks),
);

export function selectTrack(state: RootState, trackId: string): Track | undefined {
    if (!isLibraryTrackId(trackId)) {
        return getEntry(state.importedTracks, trackId);
    }
    return selectIsLibrarySettled(state)
        ? selectLibraryTrack(state, trackId)
        : state.queue.libraryTracks.find((track) => track.id === trackId);
}

/** A track that is not playable has the "Unavailable" label, and can still be rated. */
export function selectIsTrackPlayable(state: RootState, track: Track): boolean {
    return track.fileUri !== null || selectCanPlayCatalogTrack(state, track);
}

import { sortByTitle } from '@/domain/browse/titleOrder';
import { hasSameItems } from '@/domain/collections/arrays';
import type { Track } from '@/domain/tracks/track';
import { createSingleEntrySelector } from '../createSingleEntrySelector';
import { selectIsLibrarySettled } from '../library/selectors';
import { selectAllTracks } from '../tracks/selectors';
import type { RootState } from '../types';

export const selectBrowseIndex = (state: RootState) => state.browseIndex;
export const selectIndexedSongs = (state: RootState) => state.browseIndex.songs.items;

/** After a scan or an import, the index describes the earlier tracks until its rebuild ends. */
export const selectIsBrowseIndexCurrent = createSingleEntrySelector(
    [selectBrowseIndex, selectAllTracks],
    ({ sourceTracks }, tracks) => sourceTracks === tracks || hasSameItems(sourceTracks, tracks),
);

/** Tells whether tracks that the index lacks may be about to arrive. */
export function selectIsMusicLoading(state: RootState): boolean {
    return !selectIsLibrarySettled(state) || !selectIsBrowseIndexCurrent(state);
}

const selectUnindexedTracksByTitle = createSingleEntrySelector([selectAllTracks], (tracks) =>
    sortByTitle(tracks),
);

/** Always has the current tracks, so that a schedule that fires right after a scan finds them. */
export async function loadTracksByTitle(state: RootState): Promise<readonly Track[]> {
    return selectIsBrowseIndexCurrent(state)
        ? selectIndexedSongs(state)
        : selectUnindexedTracksByTitle(state);
}

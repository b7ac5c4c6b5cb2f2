import { compareTitles } from '@/domain/browse/titleOrder';
import { hasSameItems } from '@/domain/collections/arrays';
import type { Track } from '@/domain/tracks/track';
import { createSingleEntrySelector } from '../createSingleEntrySelector';
import { selectAllTracks } from '../tracks/selectors';
import type { RootState } from '../types';

export const selectBrowseIndex = (state: RootState) => state.browseIndex;

/** After a scan or an import, the index describes the earlier tracks until its rebuild ends. */
export const selectIsBrowseIndexCurrent = createSingleEntrySelector(
    [selectBrowseIndex, selectAllTracks],
    ({ sourceTracks }, tracks) => sourceTracks === tracks || hasSameItems(sourceTracks, tracks),
);

const selectUnindexedTracksByTitle = createSingleEntrySelector([selectAllTracks], (tracks) =>
    tracks.slice().sort(compareTitles),
);

/** Always has the current tracks, so that a schedule that fires right after a scan finds them. */
export function selectTracksByTitle(state: RootState): readonly Track[] {
    return selectIsBrowseIndexCurrent(state)
        ? state.browseIndex.songs.items
        : selectUnindexedTracksByTitle(state);
}

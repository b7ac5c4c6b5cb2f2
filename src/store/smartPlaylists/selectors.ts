import { compareTitles } from '@/domain/browse/titleOrder';
import { compileCriteria, findMatches } from '@/domain/smartPlaylists/evaluateCriteria';
import type { Criteria } from '@/domain/smartPlaylists/smartPlaylist';
import { selectBulkTrackLookup } from '../browse/trackLookups';
import { createSingleEntrySelector } from '../createSingleEntrySelector';
import { selectAllTracks } from '../tracks/selectors';
import type { RootState } from '../types';

export const selectSmartPlaylistTracks = createSingleEntrySelector(
    [selectAllTracks, selectBulkTrackLookup, (_state: RootState, criteria: Criteria) => criteria],
    (tracks, lookup, criteria) =>
        findMatches(tracks.slice().sort(compareTitles), compileCriteria(criteria, lookup, Date.now())).slice(
            0,
            criteria.limit ?? undefined,
        ),
);

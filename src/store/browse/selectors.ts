import {
    filterByRating,
    filterBySource,
    filterGroupsBySource,
    sortAlbums,
    sortArtists,
    sortSongs,
} from '@/domain/browse/arrangeLists';
import type { TrackLookup } from '@/domain/browse/trackLookup';
import { selectBrowseIndex } from '../browseIndex/selectors';
import { createSingleEntrySelector } from '../createSingleEntrySelector';
import type { RootState } from '../types';
import { createTrackLookup, selectTrackLookup } from './trackLookups';

// The list selectors can read every rating, so they run in chunks and return promises.
// Screens take a snapshot of them, and do not subscribe.

export const selectSourceFilter = (state: RootState) => state.browse.source;

const EMPTY_LOOKUP = createTrackLookup({ ratings: {}, ratingLinks: new Map(), playStats: {} });

/** Is constant for the sorts that read only the tracks, so that a rating does not make them run again. */
function selectSongSortLookup(state: RootState): TrackLookup {
    const { songSort } = state.browse;
    return songSort === 'artist' || songSort === 'added' ? EMPTY_LOOKUP : selectTrackLookup(state);
}

const selectSortedSongs = createSingleEntrySelector(
    [selectBrowseIndex, (state: RootState) => state.browse.songSort, selectSongSortLookup],
    sortSongs,
);

export const selectSongList = createSingleEntrySelector(
    [
        selectBrowseIndex,
        selectSortedSongs,
        selectSourceFilter,
        (state: RootState) => state.browse.ratingFilter,
        selectTrackLookup,
    ],
    async (index, sortedSongs, source, ratingFilter, lookup) => ({
        items: await filterByRating(filterBySource(await sortedSongs, source), ratingFilter, lookup),
        vocabulary: index.songs.vocabulary,
    }),
);

export const selectAlbumList = createSingleEntrySelector(
    [selectBrowseIndex, (state: RootState) => state.browse.albumSort, selectSourceFilter, selectTrackLookup],
    async (index, sort, source, lookup) => ({
        items: filterGroupsBySource(await sortAlbums(index, sort, lookup), source),
        vocabulary: index.albums.vocabulary,
    }),
);

export const selectArtistList = createSingleEntrySelector(
    [selectBrowseIndex, (state: RootState) => state.browse.artistSort, selectSourceFilter, selectTrackLookup],
    async (index, sort, source, lookup) => ({
        items: filterGroupsBySource(await sortArtists(index, sort, lookup), source),
        vocabulary: index.artists.vocabulary,
    }),
);

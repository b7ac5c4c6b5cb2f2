import {
    filterByRating,
    filterBySource,
    filterGroupsBySource,
    sortAlbums,
    sortArtists,
    sortSongs,
} from '@/domain/browse/arrangeLists';
import type { TrackLookup } from '@/domain/browse/trackLookup';
import { searchItems } from '@/domain/search/search';
import { selectBrowseIndex } from '../browseIndex/selectors';
import { createSingleEntrySelector } from '../createSingleEntrySelector';
import type { RootState } from '../types';
import { createTrackLookup, selectBulkTrackLookup } from './trackLookups';

// These selectors read every rating. Screens take a snapshot of them, and do not subscribe.
// Sorting, filtering and searching are memoized apart, so that a keystroke costs only the scan.

export const selectSourceFilter = (state: RootState) => state.browse.source;

const selectQuery = (_state: RootState, query: string) => query;

const EMPTY_LOOKUP = createTrackLookup({ ratings: {}, ratingLinks: new Map(), playStats: {} });

/** Is constant for the sorts that read only the tracks, so that a rating does not make them run again. */
function selectSongSortLookup(state: RootState): TrackLookup {
    const { songSort } = state.browse;
    return songSort === 'artist' || songSort === 'added' ? EMPTY_LOOKUP : selectBulkTrackLookup(state);
}

const selectSortedSongs = createSingleEntrySelector(
    [selectBrowseIndex, (state: RootState) => state.browse.songSort, selectSongSortLookup],
    sortSongs,
);

const selectFilteredSongs = createSingleEntrySelector(
    [
        selectSortedSongs,
        selectSourceFilter,
        (state: RootState) => state.browse.ratingFilter,
        selectBulkTrackLookup,
    ],
    (songs, source, ratingFilter, lookup) =>
        filterByRating(filterBySource(songs, source), ratingFilter, lookup),
);

export const selectSongResults = createSingleEntrySelector(
    [selectFilteredSongs, selectQuery, selectBrowseIndex],
    (songs, query, index) => searchItems(songs, query, index.songs.vocabulary),
);

const selectFilteredAlbums = createSingleEntrySelector(
    [
        selectBrowseIndex,
        (state: RootState) => state.browse.albumSort,
        selectSourceFilter,
        selectBulkTrackLookup,
    ],
    (index, sort, source, lookup) => filterGroupsBySource(sortAlbums(index, sort, lookup), source),
);

export const selectAlbumResults = createSingleEntrySelector(
    [selectFilteredAlbums, selectQuery, selectBrowseIndex],
    (albums, query, index) => searchItems(albums, query, index.albums.vocabulary),
);

const selectFilteredArtists = createSingleEntrySelector(
    [
        selectBrowseIndex,
        (state: RootState) => state.browse.artistSort,
        selectSourceFilter,
        selectBulkTrackLookup,
    ],
    (index, sort, source, lookup) => filterGroupsBySource(sortArtists(index, sort, lookup), source),
);

export const selectArtistResults = createSingleEntrySelector(
    [selectFilteredArtists, selectQuery, selectBrowseIndex],
    (artists, query, index) => searchItems(artists, query, index.artists.vocabulary),
);

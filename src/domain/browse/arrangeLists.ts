import { filterInChunks } from '../collections/filterInChunks';
import { groupInChunks } from '../collections/groupInChunks';
import { sortDescendingInChunks } from '../collections/sorting';
import { compileRule } from '../smartPlaylists/compileRule';
import { LOVED_RULE, TOP_RATED_RULE, UNRATED_RULE } from '../smartPlaylists/templates';
import { compareText } from '../text/foldText';
import type { Track } from '../tracks/track';
import type { Album } from './albums';
import type { Artist } from './artists';
import type { BrowseIndex } from './browseIndex';
import type { AlbumSort, ArtistSort, RatingFilter, SongSort } from './listOptions';
import { getAverageStars, summarizeRatings } from './ratingSummary';
import { matchesSource, type SourceFilter } from './sourceFilter';
import type { TrackGroup } from './trackGroup';
import type { TrackLookup } from './trackLookup';
import { createSortValueReader } from './trackSorts';

const GROUPS_PER_CHUNK = 100;
const FILTER_RULES = { unrated: UNRATED_RULE, topRated: TOP_RATED_RULE, loved: LOVED_RULE };

function sortByAverageStars<Group extends TrackGroup>(
    groups: readonly Group[],
    lookup: TrackLookup,
): Promise<Group[]> {
    return sortDescendingInChunks(
        groups,
        ({ tracks }) => getAverageStars(summarizeRatings(tracks, lookup)) ?? 0,
        GROUPS_PER_CHUNK,
    );
}

export async function sortSongs(
    { songs, artists }: BrowseIndex,
    sort: SongSort,
    lookup: TrackLookup,
): Promise<readonly Track[]> {
    switch (sort) {
        case 'title':
            return songs.items;
        case 'artist':
            return artists.items.flatMap((artist) => artist.tracks);
        default:
            return sortDescendingInChunks(songs.items, createSortValueReader(sort, lookup));
    }
}

/** The albums of one artist keep their order. */
async function sortByArtist(albums: readonly Album[]): Promise<Album[]> {
    const albumsByArtist = await groupInChunks(albums, (album) => album.artistSortKey);
    const sortKeys = Array.from(albumsByArtist.keys()).sort(compareText);
    return sortKeys.flatMap((sortKey) => albumsByArtist.get(sortKey) ?? []);
}

export async function sortAlbums(
    { albums }: BrowseIndex,
    sort: AlbumSort,
    lookup: TrackLookup,
): Promise<readonly Album[]> {
    switch (sort) {
        case 'title':
            return albums.items;
        case 'artist':
            return sortByArtist(albums.items);
        case 'rating':
            return sortByAverageStars(albums.items, lookup);
        case 'added':
            return sortDescendingInChunks(albums.items, (album) => album.addedAt);
        case 'year':
            return sortDescendingInChunks(albums.items, (album) => album.year ?? 0);
    }
}

export async function sortArtists(
    { artists }: BrowseIndex,
    sort: ArtistSort,
    lookup: TrackLookup,
): Promise<readonly Artist[]> {
    switch (sort) {
        case 'name':
            return artists.items;
        case 'rating':
            return sortByAverageStars(artists.items, lookup);
        case 'songCount':
            return sortDescendingInChunks(artists.items, (artist) => artist.tracks.length);
    }
}

export async function filterByRating(
    tracks: readonly Track[],
    filter: RatingFilter,
    lookup: TrackLookup,
): Promise<readonly Track[]> {
    return filter === 'all'
        ? tracks
        : filterInChunks(tracks, compileRule(FILTER_RULES[filter], lookup, Date.now()));
}

export function filterBySource(tracks: readonly Track[], source: SourceFilter): readonly Track[] {
    return source === 'both' ? tracks : tracks.filter((track) => matchesSource(track, source));
}

/** Keeps the groups that have a track from `source`. */
export function filterGroupsBySource<Group extends TrackGroup>(
    groups: readonly Group[],
    source: SourceFilter,
): readonly Group[] {
    return source === 'both'
        ? groups
        : groups.filter(({ tracks }) => tracks.some((track) => matchesSource(track, source)));
}

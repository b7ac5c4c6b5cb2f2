import { sortDescending } from '../collections/sorting';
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
import { compareTitles } from './titleOrder';
import type { TrackGroup } from './trackGroup';
import type { TrackLookup } from './trackLookup';
import { createSortValueReader } from './trackSorts';

const FILTER_RULES = { unrated: UNRATED_RULE, topRated: TOP_RATED_RULE, loved: LOVED_RULE };

function sortByAverageStars<Group extends TrackGroup>(
    groups: readonly Group[],
    lookup: TrackLookup,
): Group[] {
    return sortDescending(groups, ({ tracks }) => getAverageStars(summarizeRatings(tracks, lookup)) ?? 0);
}

export function sortSongs(
    { songs, artists }: BrowseIndex,
    sort: SongSort,
    lookup: TrackLookup,
): readonly Track[] {
    switch (sort) {
        case 'title':
            return songs.items;
        case 'artist':
            return artists.items.flatMap((artist) => artist.tracks);
        default:
            return sortDescending(songs.items, createSortValueReader(sort, lookup));
    }
}

export function sortAlbums({ albums }: BrowseIndex, sort: AlbumSort, lookup: TrackLookup): readonly Album[] {
    switch (sort) {
        case 'title':
            return albums.items;
        case 'artist':
            return albums.items
                .slice()
                .sort(
                    (left, right) =>
                        compareText(left.artistSortKey, right.artistSortKey) || compareTitles(left, right),
                );
        case 'rating':
            return sortByAverageStars(albums.items, lookup);
        case 'added':
            return sortDescending(albums.items, (album) => album.addedAt);
        case 'year':
            return sortDescending(albums.items, (album) => album.year ?? 0);
    }
}

export function sortArtists(
    { artists }: BrowseIndex,
    sort: ArtistSort,
    lookup: TrackLookup,
): readonly Artist[] {
    switch (sort) {
        case 'name':
            return artists.items;
        case 'rating':
            return sortByAverageStars(artists.items, lookup);
        case 'songCount':
            return sortDescending(artists.items, (artist) => artist.tracks.length);
    }
}

export function filterByRating(
    tracks: readonly Track[],
    filter: RatingFilter,
    lookup: TrackLookup,
): readonly Track[] {
    return filter === 'all' ? tracks : tracks.filter(compileRule(FILTER_RULES[filter], lookup, Date.now()));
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

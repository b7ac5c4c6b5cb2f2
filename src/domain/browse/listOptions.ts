import type { SourceFilter } from './sourceFilter';

export const SONG_SORTS = ['title', 'artist', 'rating', 'added', 'lastPlayed', 'playCount'] as const;
export const ALBUM_SORTS = ['title', 'artist', 'rating', 'added', 'year'] as const;
export const ARTIST_SORTS = ['name', 'rating', 'songCount'] as const;
export const RATING_FILTERS = ['all', 'unrated', 'topRated', 'loved'] as const;

export type SongSort = (typeof SONG_SORTS)[number];
export type AlbumSort = (typeof ALBUM_SORTS)[number];
export type ArtistSort = (typeof ARTIST_SORTS)[number];
export type RatingFilter = (typeof RATING_FILTERS)[number];

/** The sorts and filters of the library tabs. */
export interface ListOptions {
    songSort: SongSort;
    albumSort: AlbumSort;
    artistSort: ArtistSort;
    /** Applies to Songs. */
    ratingFilter: RatingFilter;
    /** Applies to Songs, Albums and Artists. */
    source: SourceFilter;
}

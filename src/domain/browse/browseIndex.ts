import { processInChunks } from '../async/processInChunks';
import { groupInChunks } from '../collections/groupInChunks';
import type { Searchable } from '../search/scanItems';
import { prepareScan } from '../search/scanItems';
import { listWords } from '../search/search';
import type { Track } from '../tracks/track';
import { createAlbum, getAlbumId, type Album } from './albums';
import { createArtist, getArtistId, type Artist } from './artists';
import { sortByTitle, type Titled } from './titleOrder';
import type { TrackGroup } from './trackGroup';

export interface IndexedList<Item> {
    /** In the order of `compareTitles`. */
    items: readonly Item[];
    vocabulary: readonly string[];
}

export interface IndexedGroups<Group> extends IndexedList<Group> {
    groupsById: ReadonlyMap<string, Group>;
}

/** Everything that the library tabs derive from the tracks alone. No rating or play changes it. */
export interface BrowseIndex {
    /** The list that the index was built from. */
    sourceTracks: readonly Track[];
    songs: IndexedList<Track>;
    albums: IndexedGroups<Album>;
    artists: IndexedGroups<Artist>;
    tracksByRatingKey: ReadonlyMap<string, readonly Track[]>;
}

const GROUPS_PER_CHUNK = 200;

async function indexList<Item extends Titled & Searchable>(
    items: readonly Item[],
): Promise<IndexedList<Item>> {
    const words = new Set<string>();
    await processInChunks(items, (chunk) => listWords(chunk).forEach((word) => words.add(word)));
    const sortedItems = await sortByTitle(items);
    await prepareScan(sortedItems);
    return { items: sortedItems, vocabulary: Array.from(words) };
}

async function indexGroups<Group extends TrackGroup>(
    tracks: readonly Track[],
    getGroupId: (track: Track) => string,
    createGroup: (id: string, tracks: Track[]) => Group,
): Promise<IndexedGroups<Group>> {
    const groupsById = new Map<string, Group>();
    await processInChunks(
        Array.from(await groupInChunks(tracks, getGroupId)),
        (chunk) => chunk.forEach(([id, groupTracks]) => groupsById.set(id, createGroup(id, groupTracks))),
        GROUPS_PER_CHUNK,
    );
    return { ...(await indexList(Array.from(groupsById.values()))), groupsById };
}

/** Sorts and groups `tracks` in chunks, so that it never delays a tap. */
export async function buildBrowseIndex(tracks: readonly Track[]): Promise<BrowseIndex> {
    const songs = await indexList(tracks);
    const albums = await indexGroups(tracks, getAlbumId, createAlbum);
    const tracksByAlbum = albums.items.flatMap((album) => album.tracks);
    const artists = await indexGroups(tracksByAlbum, getArtistId, createArtist);
    const tracksByRatingKey = await groupInChunks(tracks, (track) => track.ratingKey);
    return { sourceTracks: tracks, songs, albums, artists, tracksByRatingKey };
}

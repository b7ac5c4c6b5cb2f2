import type { PlaylistReference, PlaylistSummary } from '@/domain/playlists/playlistReference';
import { listWords, searchItems, type SearchResult } from '@/domain/search/search';
import { compareText, foldText } from '@/domain/text/foldText';
import type { Track } from '@/domain/tracks/track';
import { createSingleEntrySelector } from '../createSingleEntrySelector';
import { selectLibraryPlaylists } from '../library/selectors';
import { loadSharedListTracks, selectSharedListSummaries } from '../sharedLists/selectors';
import { loadSmartPlaylistTracks } from '../smartPlaylists/selectors';
import { selectAllTracks, selectTrack } from '../tracks/selectors';
import type { RootState } from '../types';

const NO_TRACK_IDS: readonly string[] = [];

function summarizePlaylists(
    kind: PlaylistReference['kind'],
    playlists: readonly { id: string; name: string }[],
): PlaylistSummary[] {
    return playlists
        .map(({ id, name }) => ({ kind, id, name }))
        .sort((left, right) => compareText(foldText(left.name), foldText(right.name)));
}

/** The smart playlists, the user's own and the system library's, each by name, then the shared lists. */
export const selectPlaylistSummaries = createSingleEntrySelector(
    [
        (state: RootState) => state.smartPlaylists,
        (state: RootState) => state.playlists,
        selectLibraryPlaylists,
        selectSharedListSummaries,
    ],
    (smartPlaylists, userPlaylists, libraryPlaylists, sharedLists): PlaylistSummary[] => [
        ...summarizePlaylists('smart', Object.values(smartPlaylists)),
        ...summarizePlaylists('user', Object.values(userPlaylists)),
        ...summarizePlaylists('library', libraryPlaylists),
        ...sharedLists,
    ],
);

export const selectPlaylistResults = createSingleEntrySelector(
    [selectPlaylistSummaries, (_state: RootState, query: string) => query],
    (summaries, query): SearchResult<PlaylistSummary> => {
        const items = summaries.map((summary) => ({ ...summary, searchText: foldText(summary.name) }));
        return searchItems(items, query, listWords(items));
    },
);

export function selectPlaylistName(state: RootState, { kind, id }: PlaylistReference): string | undefined {
    return selectPlaylistSummaries(state).find((summary) => summary.kind === kind && summary.id === id)?.name;
}

/** Returns the ids that one of the user's playlists stores, including those of tracks that are missing now. */
export function selectUserTrackIds(state: RootState, playlistId: string): readonly string[] {
    return state.playlistTracks[playlistId] ?? NO_TRACK_IDS;
}

/** The tracks of each list of ids. It starts empty whenever the device's tracks change. */
const selectResolvedTracksCache = createSingleEntrySelector(
    [selectAllTracks],
    () => new WeakMap<readonly string[], Track[]>(),
);

function selectTracksByIds(state: RootState, trackIds: readonly string[]): Track[] {
    const cache = selectResolvedTracksCache(state);
    const tracks = cache.get(trackIds) ?? trackIds.flatMap((trackId) => selectTrack(state, trackId) ?? []);
    cache.set(trackIds, tracks);
    return tracks;
}

export function selectUserPlaylistTracks(state: RootState, playlistId: string): Track[] {
    return selectTracksByIds(state, selectUserTrackIds(state, playlistId));
}

/**
 * Returns the tracks of a user's or library playlist that this device has. Returns `null` if the playlist does
 * not exist, and for the other kinds, whose tracks take a pass over the library.
 */
export function selectListedTracks(state: RootState, { kind, id }: PlaylistReference): Track[] | null {
    if (kind === 'library') {
        const playlist = selectLibraryPlaylists(state).find((candidate) => candidate.id === id);
        return playlist ? selectTracksByIds(state, playlist.trackIds) : null;
    }
    return kind === 'user' && state.playlists[id] ? selectUserPlaylistTracks(state, id) : null;
}

/** Lists the tracks of a playlist of any kind. Resolves with `null` if the playlist does not exist. */
export async function loadPlaylistTracks(
    state: RootState,
    reference: PlaylistReference,
): Promise<Track[] | null> {
    switch (reference.kind) {
        case 'smart': {
            const playlist = state.smartPlaylists[reference.id];
            return playlist ? loadSmartPlaylistTracks(state, playlist) : null;
        }
        case 'shared':
            return loadSharedListTracks(state, reference.id);
        default:
            return selectListedTracks(state, reference);
    }
}

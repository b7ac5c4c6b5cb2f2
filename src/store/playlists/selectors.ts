import type { PlaylistReference, PlaylistSummary } from '@/domain/playlists/playlistReference';
import { compareText, foldText } from '@/domain/text/foldText';
import type { Track } from '@/domain/tracks/track';
import { createSingleEntrySelector } from '../createSingleEntrySelector';
import { selectLibraryPlaylists } from '../library/selectors';
import { selectSharedListSummaries, selectSharedListTracks } from '../sharedLists/selectors';
import { selectSmartPlaylistTracks } from '../smartPlaylists/selectors';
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

export function selectPlaylistName(state: RootState, { kind, id }: PlaylistReference): string | undefined {
    return selectPlaylistSummaries(state).find((summary) => summary.kind === kind && summary.id === id)?.name;
}

/** Returns the ids that a user or library playlist stores, including those of tracks that are missing now. */
export function selectStoredTrackIds(
    state: RootState,
    { kind, id }: PlaylistReference,
): readonly string[] | undefined {
    return kind === 'user'
        ? state.playlists[id] && (state.playlistTracks[id] ?? NO_TRACK_IDS)
        : selectLibraryPlaylists(state).find((playlist) => playlist.id === id)?.trackIds;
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

/** Returns the playlist's tracks that this device has, or `null` if the playlist does not exist. */
export function selectPlaylistTracks(state: RootState, playlist: PlaylistReference): Track[] | null {
    if (playlist.kind === 'shared') {
        return selectSharedListTracks(state, playlist.id);
    }
    if (playlist.kind === 'smart') {
        const smartPlaylist = state.smartPlaylists[playlist.id];
        return smartPlaylist ? selectSmartPlaylistTracks(state, smartPlaylist) : null;
    }
    const trackIds = selectStoredTrackIds(state, playlist);
    return trackIds ? selectTracksByIds(state, trackIds) : null;
}

// SKELETON(browse): not implemented yet.
import type { PlaylistReference, PlaylistSummary } from '@/domain/playlists/playlistReference';
import type { Track } from '@/domain/tracks/track';
import { createSingleEntrySelector } from '../createSingleEntrySelector';
import { selectLibraryPlaylists } from '../library/selectors';
import { selectTrack } from '../tracks/selectors';
import type { RootState } from '../types';

/** The playlists of every kind. */
export const selectPlaylistSummaries = createSingleEntrySelector(
    [selectLibraryPlaylists],
    (playlists): PlaylistSummary[] => playlists.map(({ id, name }) => ({ kind: 'library', id, name })),
);

/** Returns `null` if the playlist does not exist. */
export function selectPlaylistTracks(state: RootState, playlist: PlaylistReference): Track[] | null {
    return (
        selectLibraryPlaylists(state)
            .find(({ id }) => id === playlist.id)
            ?.trackIds.flatMap((trackId) => selectTrack(state, trackId) ?? []) ?? null
    );
}

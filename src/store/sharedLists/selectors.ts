// SKELETON(sharing): not implemented yet.
import type { PlaylistSummary } from '@/domain/playlists/playlistReference';
import type { Track } from '@/domain/tracks/track';
import type { RootState } from '../types';

const NO_SUMMARIES: PlaylistSummary[] = [];

export function selectSharedListSummaries(_state: RootState): PlaylistSummary[] {
    return NO_SUMMARIES;
}

/** Returns the items that this device has, or `null` if the list does not exist. */
export function selectSharedListTracks(_state: RootState, _sharedListId: string): Track[] | null {
    return null;
}

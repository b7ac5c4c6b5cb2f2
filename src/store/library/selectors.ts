import type { Track } from '@/domain/tracks/track';
import type { RootState } from '../types';

export const selectLibraryStatus = (state: RootState) => state.library.status;
export const selectLibraryTracks = (state: RootState) => state.library.tracks;
export const selectLibraryPlaylists = (state: RootState) => state.library.playlists;

/** Tells whether the first scan has ended, with or without tracks. */
export function selectIsLibrarySettled(state: RootState): boolean {
    return state.library.status !== 'scanning';
}

/** Tells whether the system library may have readable tracks that the state lacks. */
export function selectIsScanIncomplete(state: RootState): boolean {
    return state.library.status === 'scanning' || state.library.status === 'failed';
}

export function selectLibraryTrack(state: RootState, trackId: string): Track | undefined {
    return state.library.tracksById.get(trackId);
}

export function selectCanPlayCatalogTrack(state: RootState, track: Track): boolean {
    return track.catalogId !== null && state.library.canPlayCatalog && state.lifecycle.isOnline;
}

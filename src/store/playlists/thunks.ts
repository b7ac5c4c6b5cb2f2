import { moveItem } from '@/domain/collections/arrays';
import { createId } from '@/domain/ids/createId';
import type { Track } from '@/domain/tracks/track';
import { playlistTracksChanged } from '../playlistTracks/slice';
import type { AppThunk } from '../types';
import { selectUserTrackIds } from './selectors';
import { playlistStored } from './slice';

/** Returns the id of the new, empty playlist. */
export function createPlaylist(name: string): AppThunk<string> {
    return (dispatch) => {
        const id = createId();
        dispatch(playlistStored({ playlist: { id, name, createdAt: Date.now() }, trackIds: [] }));
        return id;
    };
}

/** Appends those of `tracks` that the playlist lacks, and returns how many those are. */
export function addPlaylistTracks(playlistId: string, tracks: readonly Track[]): AppThunk<number> {
    return (dispatch, getState) => {
        const storedIds = selectUserTrackIds(getState(), playlistId);
        const trackIds = Array.from(new Set(storedIds.concat(tracks.map((track) => track.id))));
        dispatch(playlistTracksChanged({ playlistId, trackIds }));
        return trackIds.length - storedIds.length;
    };
}

export function removePlaylistTrack(playlistId: string, trackId: string): AppThunk {
    return (dispatch, getState) => {
        const trackIds = selectUserTrackIds(getState(), playlistId).filter((id) => id !== trackId);
        dispatch(playlistTracksChanged({ playlistId, trackIds }));
    };
}

/** Moves `trackId` to the index of `targetTrackId`. Row indexes would be wrong while tracks are missing. */
export function movePlaylistTrack(playlistId: string, trackId: string, targetTrackId: string): AppThunk {
    return (dispatch, getState) => {
        const storedIds = selectUserTrackIds(getState(), playlistId);
        const trackIds = moveItem(storedIds, storedIds.indexOf(trackId), storedIds.indexOf(targetTrackId));
        dispatch(playlistTracksChanged({ playlistId, trackIds }));
    };
}

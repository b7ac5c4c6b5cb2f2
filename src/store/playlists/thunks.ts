import { moveItem } from '@/domain/collections/arrays';
import { createId } from '@/domain/ids/createId';
import type { Track } from '@/domain/tracks/track';
import { playlistTracksChanged } from '../playlistTracks/slice';
import type { AppThunk } from '../types';
import { selectUserPlaylistTracks, selectUserTrackIds } from './selectors';
import { playlistStored } from './slice';

/** Returns the id of the new, empty playlist. */
export function createPlaylist(name: string): AppThunk<string> {
    return (dispatch) => {
        const id = createId();
        dispatch(playlistStored({ playlist: { id, name, createdAt: Date.now() }, trackIds: [] }));
        return id;
    };
}

/** Appends those of `tracks` that the playlist lacks, and returns them. */
export function addPlaylistTracks(playlistId: string, tracks: readonly Track[]): AppThunk<Track[]> {
    return (dispatch, getState) => {
        const storedIds = new Set(selectUserTrackIds(getState(), playlistId));
        const addedTracks = Array.from(new Set(tracks)).filter((track) => !storedIds.has(track.id));
        const trackIds = Array.from(storedIds).concat(addedTracks.map((track) => track.id));
        dispatch(playlistTracksChanged({ playlistId, trackIds }));
        return addedTracks;
    };
}

export function removePlaylistTrack(playlistId: string, trackId: string): AppThunk {
    return (dispatch, getState) => {
        const trackIds = selectUserTrackIds(getState(), playlistId).filter((id) => id !== trackId);
        dispatch(playlistTracksChanged({ playlistId, trackIds }));
    };
}

/** `fromIndex` and `toIndex` count only the tracks that this device has. Does nothing if either is out of range. */
export function movePlaylistTrack(playlistId: string, fromIndex: number, toIndex: number): AppThunk {
    return (dispatch, getState) => {
        const tracks = selectUserPlaylistTracks(getState(), playlistId);
        const [movedTrack, targetTrack] = [tracks[fromIndex], tracks[toIndex]];
        if (movedTrack && targetTrack) {
            const storedIds = selectUserTrackIds(getState(), playlistId);
            const trackIds = moveItem(
                storedIds,
                storedIds.indexOf(movedTrack.id),
                storedIds.indexOf(targetTrack.id),
            );
            dispatch(playlistTracksChanged({ playlistId, trackIds }));
        }
    };
}

import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { importedTrackDeleted } from '../importedTracks/slice';
import { playlistDeleted, playlistStored } from '../playlists/slice';

type PlaylistTracksState = Readonly<Record<string, readonly string[]>>;

export const playlistTracksChanged = createAction<{ playlistId: string; trackIds: string[] }>(
    'playlistTracks/playlistTracksChanged',
);

function removeFromAllPlaylists(state: PlaylistTracksState, removedId: string): PlaylistTracksState {
    const changedEntries = Object.entries(state)
        .filter(([, trackIds]) => trackIds.includes(removedId))
        .map(([playlistId, trackIds]) => [playlistId, trackIds.filter((id) => id !== removedId)]);
    return changedEntries.length === 0 ? state : { ...state, ...Object.fromEntries(changedEntries) };
}

/**
 * The distinct track ids of each of the user's playlists, by playlist id. They are a slice of their own so
 * that storage chunks them. An id stays when a scan does not find its track.
 */
export function playlistTracksReducer(
    state: PlaylistTracksState = {},
    action: UnknownAction,
): PlaylistTracksState {
    if (playlistStored.match(action)) {
        return { ...state, [action.payload.playlist.id]: Array.from(new Set(action.payload.trackIds)) };
    }
    if (playlistTracksChanged.match(action)) {
        return { ...state, [action.payload.playlistId]: action.payload.trackIds };
    }
    if (playlistDeleted.match(action)) {
        const { [action.payload]: _deletedTrackIds, ...remaining } = state;
        return remaining;
    }
    if (importedTrackDeleted.match(action)) {
        return removeFromAllPlaylists(state, action.payload.id);
    }
    return state;
}

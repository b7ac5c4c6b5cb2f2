import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { UserPlaylist } from '@/domain/playlists/userPlaylist';

/** The user's own playlists, by id. */
const initialState: Record<string, UserPlaylist> = {};

const slice = createSlice({
    name: 'playlists',
    initialState,
    reducers: {
        /** Adds a playlist, or replaces the one with its id. */
        playlistStored(state, action: PayloadAction<{ playlist: UserPlaylist; trackIds: string[] }>) {
            state[action.payload.playlist.id] = action.payload.playlist;
        },
        playlistRenamed(state, action: PayloadAction<{ playlistId: string; name: string }>) {
            const playlist = state[action.payload.playlistId];
            if (playlist) {
                playlist.name = action.payload.name;
            }
        },
        playlistDeleted(state, action: PayloadAction<string>) {
            delete state[action.payload];
        },
    },
});

export const playlistsReducer = slice.reducer;
export const { playlistStored, playlistRenamed, playlistDeleted } = slice.actions;

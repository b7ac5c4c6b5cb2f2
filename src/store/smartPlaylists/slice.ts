import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SmartPlaylist } from '@/domain/smartPlaylists/smartPlaylist';

/** The definitions of the smart playlists, by id. Their tracks are derived, never stored. */
const initialState: Record<string, SmartPlaylist> = {};

const slice = createSlice({
    name: 'smartPlaylists',
    initialState,
    reducers: {
        /** Adds a smart playlist, or replaces the one with its id. */
        smartPlaylistStored(state, action: PayloadAction<SmartPlaylist>) {
            state[action.payload.id] = action.payload;
        },
        smartPlaylistDeleted(state, action: PayloadAction<string>) {
            delete state[action.payload];
        },
    },
});

export const smartPlaylistsReducer = slice.reducer;
export const { smartPlaylistStored, smartPlaylistDeleted } = slice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_PREFERENCES, type Settings } from '@/domain/settings/settings';

const initialState: Settings = { ...DEFAULT_PREFERENCES, syncEnabled: false, deviceId: '' };

const slice = createSlice({
    name: 'settings',
    initialState,
    reducers: {
        settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
            Object.assign(state, action.payload);
        },
    },
    selectors: {
        selectIsSyncEnabled: (state) => state.syncEnabled,
    },
});

export const settingsReducer = slice.reducer;
export const { settingsChanged } = slice.actions;
export const { selectIsSyncEnabled } = slice.selectors;

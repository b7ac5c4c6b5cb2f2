import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { appStarted } from './actions';

const slice = createSlice({
    name: 'lifecycle',
    initialState: { hasStarted: false, isInForeground: false, isOnline: true, hasReceivedUrl: false },
    reducers: {
        foregroundChanged(state, action: PayloadAction<boolean>) {
            state.isInForeground = action.payload;
        },
        connectivityChanged(state, action: PayloadAction<boolean>) {
            state.isOnline = action.payload;
        },
        urlReceived(state, _action: PayloadAction<string>) {
            state.hasReceivedUrl = true;
        },
    },
    extraReducers: (builder) =>
        builder.addCase(appStarted, (state) => {
            state.hasStarted = true;
        }),
    selectors: {
        selectHasStarted: (state) => state.hasStarted,
        selectIsInForeground: (state) => state.isInForeground,
        selectIsOnline: (state) => state.isOnline,
    },
});

export const lifecycleReducer = slice.reducer;
export const { foregroundChanged, connectivityChanged, urlReceived } = slice.actions;
export const { selectHasStarted, selectIsInForeground, selectIsOnline } = slice.selectors;

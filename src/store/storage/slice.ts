import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StorageCondition } from '../persistence/createPersistence';

export type StorageFailure = 'unreadable' | 'newerVersion';

interface StorageState {
    status: 'closed' | 'opening' | 'open' | StorageFailure;
    hasWriteError: boolean;
}

const initialState: StorageState = { status: 'closed', hasWriteError: false };

const slice = createSlice({
    name: 'storage',
    initialState,
    reducers: {
        storageOpening(state) {
            state.status = 'opening';
        },
        /** What reducers change in response is stored in the same transaction as the first write. */
        storageOpened(state, _action: PayloadAction<StorageCondition>) {
            state.status = 'open';
        },
        storageOpenFailed(state, action: PayloadAction<StorageFailure>) {
            state.status = action.payload;
        },
        writeErrorChanged(state, action: PayloadAction<boolean>) {
            state.hasWriteError = action.payload;
        },
    },
});

export const storageReducer = slice.reducer;
export const { storageOpening, storageOpened, storageOpenFailed, writeErrorChanged } = slice.actions;

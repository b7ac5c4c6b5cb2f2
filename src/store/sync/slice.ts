import { createSlice, original, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';
import { applyCursorChange, type CursorChange, type CursorEntry } from '@/domain/sync/syncCursor';
import type { SyncLocation } from '@/domain/sync/syncLocation';
import { ratingsChanged } from '../ratings/slice';
import { settingsChanged } from '../settings/slice';
import { storageOpened } from '../storage/slice';

interface SyncSliceState {
    location: SyncLocation | null;
    cursor: CursorEntry[];
    /** When a file was last sent or received. An idle pull does not set it, so that it writes no row. */
    lastTransferAt: number | null;
    needsFullMerge: boolean;
}

const initialState: SyncSliceState = {
    location: null,
    cursor: [],
    lastTransferAt: null,
    needsFullMerge: true,
};

export function isRestoreAction(action: UnknownAction): boolean {
    return ratingsChanged.match(action) && action.payload.origin === 'restore';
}

/** After these actions, the cursor no longer describes what this device and the cloud have in common. */
function invalidatesCursor(action: UnknownAction): boolean {
    return (
        isRestoreAction(action) ||
        (storageOpened.match(action) && action.payload.hadCorruptRows) ||
        (settingsChanged.match(action) && action.payload.syncEnabled === true)
    );
}

function clearCursor(state: SyncSliceState): void {
    state.cursor = [];
    state.needsFullMerge = true;
}

const slice = createSlice({
    name: 'sync',
    initialState,
    reducers: {
        locationChanged: (_state, action: PayloadAction<SyncLocation | null>) => ({
            ...initialState,
            location: action.payload,
        }),
        cursorAdvanced(state, action: PayloadAction<{ change: CursorChange; nowMs: number }>) {
            // Reading the draft would create a proxy for each entry.
            state.cursor = applyCursorChange(original(state.cursor), action.payload.change);
            state.lastTransferAt = action.payload.nowMs;
        },
        fullMergeStarted: clearCursor,
        fullMergeFinished(state) {
            state.needsFullMerge = false;
        },
    },
    extraReducers: (builder) => builder.addMatcher(invalidatesCursor, clearCursor),
    selectors: {
        selectSyncLocation: (state) => state.location,
        selectHasNewerVersionFile: (state) => state.cursor.some(({ status }) => status === 'newerVersion'),
    },
});

export const syncReducer = slice.reducer;
export const { locationChanged, cursorAdvanced, fullMergeStarted, fullMergeFinished } = slice.actions;
export const { selectSyncLocation, selectHasNewerVersionFile } = slice.selectors;

import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncProblem } from '@/domain/sync/SyncError';

export interface SyncProgress {
    phase: 'download' | 'merge' | 'upload';
    /** From 0 to 1, within the phase. */
    fraction: number;
}

interface SyncActivityState {
    isSyncing: boolean;
    /** Set during a full merge, and during a push of several files. */
    progress: SyncProgress | null;
    /** Why the last attempt failed. It stays until a whole sync succeeds. */
    problem: SyncProblem | null;
    lastSuccessAt: number | null;
}

const initialState: SyncActivityState = {
    isSyncing: false,
    progress: null,
    problem: null,
    lastSuccessAt: null,
};

/** The user pressed "Sync now". */
export const syncRequested = createAction('syncActivity/syncRequested');

const slice = createSlice({
    name: 'syncActivity',
    initialState,
    reducers: {
        syncStarted(state) {
            state.isSyncing = true;
        },
        syncProgressed(state, action: PayloadAction<SyncProgress>) {
            state.progress = action.payload;
        },
        pushSucceeded(state, action: PayloadAction<number>) {
            state.lastSuccessAt = action.payload;
            if (state.progress?.phase === 'upload') {
                state.progress = null;
            }
        },
        syncSucceeded: (_state, action: PayloadAction<number>) => ({
            ...initialState,
            lastSuccessAt: action.payload,
        }),
        syncFailed: ({ lastSuccessAt }, action: PayloadAction<SyncProblem>) => ({
            ...initialState,
            lastSuccessAt,
            problem: action.payload,
        }),
        syncStopped: () => initialState,
    },
    selectors: {
        selectIsSyncing: (state) => state.isSyncing,
        selectSyncProgress: (state) => state.progress,
    },
});

export const syncActivityReducer = slice.reducer;
export const { syncStarted, syncProgressed, pushSucceeded, syncSucceeded, syncFailed, syncStopped } =
    slice.actions;
export const { selectIsSyncing, selectSyncProgress } = slice.selectors;

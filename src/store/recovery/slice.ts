import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import type { TrackReference } from '@/domain/backup/backup';
import { storageOpened } from '../storage/slice';

interface RecoveryState {
    /** Storage lost data that the automatic backup has yet to restore. No backup is written meanwhile. */
    isPending: boolean;
    /** The state has changed since the last automatic backup. */
    isBackupStale: boolean;
    lastBackupAt: number | null;
    /** The restored references that no track on this device has matched yet. */
    unresolvedReferences: TrackReference[];
}

const initialState: RecoveryState = {
    isPending: false,
    isBackupStale: false,
    lastBackupAt: null,
    unresolvedReferences: [],
};

const slice = createSlice({
    name: 'recovery',
    initialState,
    reducers: {
        recoveryEnded(state) {
            state.isPending = false;
        },
        backupInvalidated(state) {
            state.isBackupStale = true;
        },
        backupWritten(state, action: PayloadAction<{ createdAt: number; isStale: boolean }>) {
            state.lastBackupAt = action.payload.createdAt;
            state.isBackupStale = action.payload.isStale;
        },
        unresolvedReferencesChanged(state, action: PayloadAction<TrackReference[]>) {
            // Immer skips a frozen array; otherwise it would visit every reference.
            state.unresolvedReferences = freeze(action.payload);
        },
    },
    extraReducers: (builder) =>
        builder.addCase(storageOpened, (state, { payload: { wasEmpty, hadCorruptRows } }) => {
            state.isPending ||= wasEmpty || hadCorruptRows;
            // The corrupt row may have held this flag.
            state.isBackupStale ||= hadCorruptRows;
        }),
});

export const recoveryReducer = slice.reducer;
export const { recoveryEnded, backupInvalidated, backupWritten, unresolvedReferencesChanged } = slice.actions;

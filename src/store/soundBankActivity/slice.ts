import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SoundBank } from '@/domain/midi/soundBank';
import type { ExternalFile } from '@/services/fileSystem/FileSystem';
import type { BankRefusal } from '@/services/midiRenderer/MidiRenderer';
import { trackCued } from '../playback/slice';

export interface BankImportFailure {
    fileName: string;
    reason: BankRefusal | 'tooLarge' | 'noSpace' | 'unreadable';
}

interface BankPreview {
    bank: SoundBank;
    /** Whether the preview interrupted a playing track. */
    resumesPlayback: boolean;
}

interface SoundBankActivityState {
    importingFile: ExternalFile | null;
    importFailures: BankImportFailure[];
    preview: BankPreview | null;
}

const initialState: SoundBankActivityState = { importingFile: null, importFailures: [], preview: null };

const slice = createSlice({
    name: 'soundBankActivity',
    initialState,
    reducers: {
        bankImportStarted(state, { payload: file }: PayloadAction<ExternalFile>) {
            state.importingFile = file;
        },
        bankImportEnded(state, { payload: failure }: PayloadAction<BankImportFailure | null>) {
            state.importingFile = null;
            if (failure) {
                state.importFailures.push(failure);
            }
        },
        /** The copy cannot be interrupted, so it runs on and is then discarded. */
        bankImportCancelled(state) {
            state.importingFile = null;
        },
        bankImportFailuresDismissed(state) {
            state.importFailures = [];
        },
        bankPreviewStarted(state, action: PayloadAction<BankPreview>) {
            state.preview = action.payload;
        },
    },
    // A preview borrows the player, and cueing a track takes it back.
    extraReducers: (builder) =>
        builder.addCase(trackCued, (state) => {
            state.preview = null;
        }),
    selectors: {
        selectImportingBankFile: (state) => state.importingFile,
        selectBankImportFailures: (state) => state.importFailures,
        selectBankPreview: (state) => state.preview,
    },
});

export const soundBankActivityReducer = slice.reducer;
export const {
    bankImportStarted,
    bankImportEnded,
    bankImportCancelled,
    bankImportFailuresDismissed,
    bankPreviewStarted,
} = slice.actions;
export const { selectImportingBankFile, selectBankImportFailures, selectBankPreview } = slice.selectors;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SoundBank } from '@/domain/midi/soundBank';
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
    importingFileName: string | null;
    importFailure: BankImportFailure | null;
    preview: BankPreview | null;
}

const initialState: SoundBankActivityState = { importingFileName: null, importFailure: null, preview: null };

const slice = createSlice({
    name: 'soundBankActivity',
    initialState,
    reducers: {
        bankImportStarted(state, { payload: fileName }: PayloadAction<string>) {
            state.importingFileName = fileName;
            state.importFailure = null;
        },
        bankImportEnded(state, { payload: failure }: PayloadAction<BankImportFailure | null>) {
            state.importingFileName = null;
            state.importFailure = failure;
        },
        bankImportFailureDismissed(state) {
            state.importFailure = null;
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
        selectImportingBankName: (state) => state.importingFileName,
        selectBankImportFailure: (state) => state.importFailure,
        selectBankPreview: (state) => state.preview,
    },
});

export const soundBankActivityReducer = slice.reducer;
export const { bankImportStarted, bankImportEnded, bankImportFailureDismissed, bankPreviewStarted } =
    slice.actions;
export const { selectImportingBankName, selectBankImportFailure, selectBankPreview } = slice.selectors;

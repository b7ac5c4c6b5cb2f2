import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { BUILT_IN_BANK, type ImportedSoundBank, type SoundBank } from '@/domain/midi/soundBank';

interface SoundBanksState {
    importedBanks: ImportedSoundBank[];
    selectedBankId: string | null;
}

const initialState: SoundBanksState = { importedBanks: [], selectedBankId: null };

const slice = createSlice({
    name: 'soundBanks',
    initialState,
    reducers: {
        soundBankAdded(state, { payload: bank }: PayloadAction<ImportedSoundBank>) {
            state.importedBanks.push(bank);
        },
        soundBankRemoved(state, { payload: bankId }: PayloadAction<string>) {
            state.importedBanks = state.importedBanks.filter((bank) => bank.id !== bankId);
            if (state.selectedBankId === bankId) {
                state.selectedBankId = null;
            }
        },
        soundBankSelected(state, { payload: bankId }: PayloadAction<string>) {
            state.selectedBankId = bankId;
        },
    },
    selectors: {
        selectImportedBanks: (state) => state.importedBanks,
        selectCurrentBank: (state): SoundBank =>
            state.importedBanks.find((bank) => bank.id === state.selectedBankId) ?? BUILT_IN_BANK,
    },
});

export const soundBanksReducer = slice.reducer;
export const { soundBankAdded, soundBankRemoved, soundBankSelected } = slice.actions;
export const { selectImportedBanks, selectCurrentBank } = slice.selectors;

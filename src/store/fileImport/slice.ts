import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ExternalFile } from '@/services/fileSystem/FileSystem';

export const IMPORT_OUTCOMES = ['imported', 'attached', 'duplicate', 'refused', 'cancelled'] as const;

export type ImportOutcome = (typeof IMPORT_OUTCOMES)[number];
export type OutcomeCounts = Record<ImportOutcome, number>;

/** The import that is running, or else the last one, until its summary is dismissed. */
interface FileImportState {
    totalCount: number;
    processedCount: number;
    /** The number of files at the head of the queue that the user has cancelled. */
    pendingCancelCount: number;
    outcomeCounts: OutcomeCounts;
    /** Another app opened a file in Starling, and Files has not been shown yet. */
    shouldShowFiles: boolean;
    /** Until the launch has reconciled them, an audio file may lack its track. */
    areFilesReconciled: boolean;
}

const NO_IMPORT = {
    totalCount: 0,
    processedCount: 0,
    pendingCancelCount: 0,
    outcomeCounts: { imported: 0, attached: 0, duplicate: 0, refused: 0, cancelled: 0 },
};

const initialState: FileImportState = { ...NO_IMPORT, shouldShowFiles: false, areFilesReconciled: false };

function isImporting(state: FileImportState): boolean {
    return state.processedCount < state.totalCount;
}

const slice = createSlice({
    name: 'fileImport',
    initialState,
    reducers: {
        /** Starts an import, or extends the one that is running. */
        filesQueued(state, action: PayloadAction<ExternalFile[]>) {
            if (!isImporting(state)) {
                Object.assign(state, NO_IMPORT);
            }
            state.totalCount += action.payload.length;
        },
        fileProcessed(state, { payload: outcome }: PayloadAction<ImportOutcome>) {
            state.processedCount += 1;
            state.pendingCancelCount = Math.max(0, state.pendingCancelCount - 1);
            state.outcomeCounts[outcome] += 1;
        },
        importCancelled(state) {
            state.pendingCancelCount = state.totalCount - state.processedCount;
        },
        importSummaryDismissed(state) {
            Object.assign(state, NO_IMPORT);
        },
        filesReconciled(state) {
            state.areFilesReconciled = true;
        },
        shouldShowFilesChanged(state, action: PayloadAction<boolean>) {
            state.shouldShowFiles = action.payload;
        },
    },
    selectors: {
        selectAreFilesReconciled: (state) => state.areFilesReconciled,
        selectIsImporting: isImporting,
        selectIsImportCancelled: (state) => state.pendingCancelCount > 0,
    },
});

export const fileImportReducer = slice.reducer;
export const {
    filesQueued,
    filesReconciled,
    fileProcessed,
    importCancelled,
    importSummaryDismissed,
    shouldShowFilesChanged,
} = slice.actions;
export const { selectAreFilesReconciled, selectIsImporting, selectIsImportCancelled } = slice.selectors;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ImportRefusal } from '@/domain/files/importRefusal';

/** A file that was not imported. Files shows it as an error row until the user dismisses it. */
export interface UnreadableFile {
    name: string;
    refusal: ImportRefusal;
}

const initialState: { files: UnreadableFile[] } = { files: [] };

const slice = createSlice({
    name: 'unreadableFiles',
    initialState,
    reducers: {
        /** Replaces the rows of the files in `attemptedNames`, so that a successful retry clears its row. */
        unreadableFilesReplaced(
            state,
            action: PayloadAction<{ attemptedNames: string[]; files: UnreadableFile[] }>,
        ) {
            const attemptedNames = new Set(action.payload.attemptedNames);
            const filesByName = new Map(action.payload.files.map((file) => [file.name, file]));
            state.files = [
                ...filesByName.values(),
                ...state.files.filter(({ name }) => !attemptedNames.has(name)),
            ];
        },
        unreadableFileDismissed(state, action: PayloadAction<string>) {
            state.files = state.files.filter(({ name }) => name !== action.payload);
        },
        unreadableFilesCleared: () => initialState,
    },
    selectors: {
        selectUnreadableFiles: (state) => state.files,
    },
});

export const unreadableFilesReducer = slice.reducer;
export const { unreadableFilesReplaced, unreadableFileDismissed, unreadableFilesCleared } = slice.actions;
export const { selectUnreadableFiles } = slice.selectors;

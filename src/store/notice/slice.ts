import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A short message at the bottom of the screen. A new one replaces the last. */
export interface Notice {
    message: string;
    /** The history entry that the notice's Undo button reverts. */
    undoEntryId?: string;
}

const initialState: { current: Notice | null } = { current: null };

const slice = createSlice({
    name: 'notice',
    initialState,
    reducers: {
        noticeShown(state, action: PayloadAction<string>) {
            state.current = { message: action.payload };
        },
        undoOffered(state, action: PayloadAction<Required<Notice>>) {
            state.current = action.payload;
        },
        noticeDismissed: () => initialState,
    },
    selectors: {
        selectNotice: (state) => state.current,
    },
});

export const noticeReducer = slice.reducer;
export const { noticeShown, undoOffered, noticeDismissed } = slice.actions;
export const { selectNotice } = slice.selectors;

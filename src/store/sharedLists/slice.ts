import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SharedList } from '@/domain/sharing/share';

/** The items are in the `sharedListItems` slice, where storage splits them into chunks. */
export type SharedListHeader = Omit<SharedList, 'items'>;

const initialState: Record<string, SharedListHeader> = {};

const slice = createSlice({
    name: 'sharedLists',
    initialState,
    reducers: {
        sharedListAdded(state, action: PayloadAction<SharedListHeader>) {
            state[action.payload.id] = action.payload;
        },
        sharedListDeleted(state, action: PayloadAction<string>) {
            delete state[action.payload];
        },
    },
});

export const sharedListsReducer = slice.reducer;
export const { sharedListAdded, sharedListDeleted } = slice.actions;

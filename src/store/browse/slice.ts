import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ListOptions } from '@/domain/browse/listOptions';

const initialState: ListOptions = {
    songSort: 'title',
    albumSort: 'title',
    artistSort: 'name',
    ratingFilter: 'all',
    source: 'both',
};

const slice = createSlice({
    name: 'browse',
    initialState,
    reducers: {
        listOptionsChanged(state, action: PayloadAction<Partial<ListOptions>>) {
            Object.assign(state, action.payload);
        },
        filtersCleared(state) {
            state.ratingFilter = initialState.ratingFilter;
            state.source = initialState.source;
        },
    },
});

export const browseReducer = slice.reducer;
export const { listOptionsChanged, filtersCleared } = slice.actions;

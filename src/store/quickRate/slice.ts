import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A track that the user has rated or skipped. */
export interface QuickRateStep {
    trackId: string;
    title: string;
    /** 0 for a skipped track. */
    stars: number;
    historyEntryId: string;
}

interface QuickRateState {
    trackCount: number;
    steps: QuickRateStep[];
    isFinished: boolean;
}

const initialState: QuickRateState = { trackCount: 0, steps: [], isFinished: false };

const slice = createSlice({
    name: 'quickRate',
    initialState,
    reducers: {
        quickRateStarted: (_state, action: PayloadAction<number>) => ({
            ...initialState,
            trackCount: action.payload,
        }),
        stepCompleted(state, action: PayloadAction<QuickRateStep>) {
            state.steps.push(action.payload);
        },
        stepUndone(state) {
            state.steps.pop();
            state.isFinished = false;
        },
        quickRateFinished(state) {
            state.isFinished = true;
        },
    },
});

export const quickRateReducer = slice.reducer;
export const { quickRateStarted, stepCompleted, stepUndone, quickRateFinished } = slice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Countdown {
    minutes: number;
    endsAt: number;
}

/** "End of track" needs no countdown: it is `stopsAfterTrack` of the playback slice. */
const initialState: { countdown: Countdown | null } = { countdown: null };

const slice = createSlice({
    name: 'sleepTimer',
    initialState,
    reducers: {
        countdownChanged(state, action: PayloadAction<Countdown | null>) {
            state.countdown = action.payload;
        },
    },
});

export const sleepTimerReducer = slice.reducer;
export const { countdownChanged } = slice.actions;

import { createSlice } from '@reduxjs/toolkit';
import { hasSameItems } from '@/domain/collections/arrays';
import { watchStatusReported } from '../watch/slice';

const initialState: { trackIds: string[] } = { trackIds: [] };

/** The imported files that the watch has acknowledged. */
const slice = createSlice({
    name: 'watchFiles',
    initialState,
    reducers: {},
    extraReducers: (builder) =>
        builder.addCase(watchStatusReported, (state, { payload: { storedTrackIds } }) => {
            // The status is reported at every launch, and a new array would be written to storage.
            if (!hasSameItems(storedTrackIds, state.trackIds)) {
                state.trackIds = storedTrackIds;
            }
        }),
    selectors: {
        selectWatchTrackIds: (state) => state.trackIds,
        selectIsOnWatch: (state, trackId: string) => state.trackIds.includes(trackId),
    },
});

export const watchFilesReducer = slice.reducer;
export const { selectWatchTrackIds, selectIsOnWatch } = slice.selectors;

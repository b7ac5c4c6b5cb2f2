import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface MidiRendersState {
    /** The cached audio that this launch has used: paths by bank id, then by track id. */
    audioPaths: Record<string, Record<string, string>>;
    /** The completed fraction of each running render, by track id. */
    progress: Record<string, number>;
}

const initialState: MidiRendersState = { audioPaths: {}, progress: {} };

const slice = createSlice({
    name: 'midiRenders',
    initialState,
    reducers: {
        renderProgressed(state, { payload }: PayloadAction<{ trackId: string; fraction: number }>) {
            state.progress[payload.trackId] = payload.fraction;
        },
        renderEnded(state, { payload: trackId }: PayloadAction<string>) {
            delete state.progress[trackId];
        },
        renderStored(state, { payload }: PayloadAction<{ bankId: string; trackId: string; path: string }>) {
            state.audioPaths[payload.bankId] = {
                ...state.audioPaths[payload.bankId],
                [payload.trackId]: payload.path,
            };
        },
        renderEvicted(state, { payload: evictedPath }: PayloadAction<string>) {
            for (const paths of Object.values(state.audioPaths)) {
                for (const trackId of Object.keys(paths).filter((id) => paths[id] === evictedPath)) {
                    delete paths[trackId];
                }
            }
        },
    },
});

export const midiRendersReducer = slice.reducer;
export const { renderProgressed, renderEnded, renderStored, renderEvicted } = slice.actions;

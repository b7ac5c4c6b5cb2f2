import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_QUEUE, type Queue, type RepeatMode } from '@/domain/queue/queue';
import type { Track } from '@/domain/tracks/track';

interface QueueState extends Queue {
    repeatMode: RepeatMode;
    /** Where the current track resumes after a restart. */
    savedPositionMs: number;
    /** Copies of the current and next library tracks, so that Now Playing works before the scan ends. */
    libraryTracks: Track[];
}

const initialState: QueueState = { ...EMPTY_QUEUE, repeatMode: 'off', savedPositionMs: 0, libraryTracks: [] };

const NEXT_REPEAT_MODE: Record<RepeatMode, RepeatMode> = { off: 'all', all: 'one', one: 'off' };

const slice = createSlice({
    name: 'queue',
    initialState,
    reducers: {
        queueChanged(state, action: PayloadAction<Partial<Queue>>) {
            // Immer skips a frozen array; otherwise it would visit every track id.
            Object.values(action.payload).forEach((value) => freeze(value));
            Object.assign(state, action.payload);
        },
        repeatModeCycled(state) {
            state.repeatMode = NEXT_REPEAT_MODE[state.repeatMode];
        },
        positionSaved(state, action: PayloadAction<number>) {
            state.savedPositionMs = action.payload;
        },
        libraryTracksSaved(state, action: PayloadAction<Track[]>) {
            state.libraryTracks = action.payload;
        },
    },
});

export const queueReducer = slice.reducer;
export const { queueChanged, repeatModeCycled, positionSaved, libraryTracksSaved } = slice.actions;

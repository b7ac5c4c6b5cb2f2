import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_QUEUE, type Queue } from '@/domain/queue/queue';

/** The queue that Quick Rate has replaced. It is stored, so that it also returns after a kill. */
interface SuspendedQueue extends Queue {
    positionMs: number;
    wasPlaying: boolean;
}

const initialState: SuspendedQueue = { ...EMPTY_QUEUE, positionMs: 0, wasPlaying: false };

const slice = createSlice({
    name: 'suspendedQueue',
    initialState,
    reducers: {
        queueSuspended: (_state, action: PayloadAction<SuspendedQueue>) => action.payload,
        suspendedQueueCleared: () => initialState,
    },
});

export const suspendedQueueReducer = slice.reducer;
export const { queueSuspended, suspendedQueueCleared } = slice.actions;

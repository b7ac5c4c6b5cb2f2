import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Track } from '@/domain/tracks/track';
import type { WatchStatus } from '@/services/watch/Watch';

export type WatchAvailability = 'unsupported' | 'notPaired' | 'appNotInstalled' | 'ready';

/** A transfer or a removal that the watch has not acknowledged. */
export type WatchOperation =
    { phase: 'preparing' | 'failed' | 'removing' } | { phase: 'sending'; fraction: number };

interface WatchState {
    availability: WatchAvailability;
    /** By track id. */
    operations: Record<string, WatchOperation>;
}

const initialState: WatchState = { availability: 'unsupported', operations: {} };

function getAvailability({ isPaired, isAppInstalled }: WatchStatus): WatchAvailability {
    if (!isPaired) {
        return 'notPaired';
    }
    return isAppInstalled ? 'ready' : 'appNotInstalled';
}

const slice = createSlice({
    name: 'watch',
    initialState,
    reducers: {
        watchStatusReported(state, { payload: status }: PayloadAction<WatchStatus>) {
            state.availability = getAvailability(status);
            for (const [trackId, { phase }] of Object.entries(state.operations)) {
                const isStored = status.storedTrackIds.includes(trackId);
                const isAcknowledged = phase === 'removing' ? !isStored : isStored;
                if (isAcknowledged) {
                    delete state.operations[trackId];
                }
            }
        },
        transferRequested(state, { payload: track }: PayloadAction<Track>) {
            state.operations[track.id] = { phase: 'preparing' };
        },
        transferProgressed(state, { payload }: PayloadAction<{ trackId: string; fraction: number }>) {
            state.operations[payload.trackId] = { phase: 'sending', fraction: payload.fraction };
        },
        transferFailed(state, { payload: trackId }: PayloadAction<string>) {
            state.operations[trackId] = { phase: 'failed' };
        },
        removalRequested(state, { payload: trackId }: PayloadAction<string>) {
            state.operations[trackId] = { phase: 'removing' };
        },
        operationCancelled(state, { payload: trackId }: PayloadAction<string>) {
            delete state.operations[trackId];
        },
    },
    selectors: {
        selectWatchAvailability: (state) => state.availability,
        selectWatchOperation: (state, trackId: string): WatchOperation | undefined =>
            state.operations[trackId],
    },
});

export const watchReducer = slice.reducer;
export const {
    watchStatusReported,
    transferRequested,
    transferProgressed,
    transferFailed,
    removalRequested,
    operationCancelled,
} = slice.actions;
export const { selectWatchAvailability, selectWatchOperation } = slice.selectors;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface PlaybackState {
    /** Whether the player holds the current track. It is loaded only when it is to play. */
    loadStatus: 'unloaded' | 'loading' | 'loaded';
    /** Whether the player has loaded a track since launch. Android cannot set it up in the background. */
    isPlayerSetUp: boolean;
    /** True from the moment the user asks for playback, also while the track loads. */
    isPlaying: boolean;
    positionMs: number;
    isPlayCounted: boolean;
    /** The number of tracks in a row that failed to play. */
    failureCount: number;
    /** The sleep timer's "end of track". It is cleared when that track ends. */
    stopsAfterTrack: boolean;
}

const initialState: PlaybackState = {
    loadStatus: 'unloaded',
    isPlayerSetUp: false,
    isPlaying: false,
    positionMs: 0,
    isPlayCounted: false,
    failureCount: 0,
    stopsAfterTrack: false,
};

const slice = createSlice({
    name: 'playback',
    initialState,
    reducers: {
        trackCued(state, action: PayloadAction<{ positionMs: number; shouldPlay: boolean }>) {
            const { positionMs, shouldPlay } = action.payload;
            state.loadStatus = shouldPlay ? 'loading' : 'unloaded';
            state.isPlaying = shouldPlay;
            state.positionMs = positionMs;
            state.isPlayCounted = false;
            if (!shouldPlay) {
                state.failureCount = 0;
            }
        },
        trackLoaded(state) {
            state.loadStatus = 'loaded';
            state.isPlayerSetUp = true;
        },
        trackFailed(state) {
            state.failureCount += 1;
        },
        playerAdvanced(state) {
            state.positionMs = 0;
            state.isPlayCounted = false;
        },
        playingChanged(state, action: PayloadAction<boolean>) {
            state.isPlaying = action.payload;
        },
        /** The player paused or resumed by itself, so unlike `playingChanged` this sends it no command. */
        playingReported(state, action: PayloadAction<boolean>) {
            state.isPlaying = action.payload;
        },
        progressReported(state, action: PayloadAction<number>) {
            state.positionMs = action.payload;
            state.failureCount = 0;
        },
        seeked(state, action: PayloadAction<number>) {
            state.positionMs = action.payload;
        },
        playCounted(state) {
            state.isPlayCounted = true;
        },
        stopAfterTrackChanged(state, action: PayloadAction<boolean>) {
            state.stopsAfterTrack = action.payload;
        },
    },
    selectors: {
        selectIsPlaying: (state) => state.isPlaying,
        selectIsTrackLoaded: (state) => state.loadStatus === 'loaded',
        selectPositionMs: (state) => state.positionMs,
    },
});

export const playbackReducer = slice.reducer;
export const {
    trackCued,
    trackLoaded,
    trackFailed,
    playerAdvanced,
    playingChanged,
    playingReported,
    progressReported,
    seeked,
    playCounted,
    stopAfterTrackChanged,
} = slice.actions;
export const { selectIsPlaying, selectIsTrackLoaded, selectPositionMs } = slice.selectors;

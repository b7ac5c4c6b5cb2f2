import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { EmbeddedLyrics, LyricsKind } from '@/domain/lyrics/lyrics';
import { lyricsAttached, onlineLyricsCached } from '../lyrics/slice';

export type SearchFailure = 'notFound' | 'unavailable' | 'timedOut';
export type SearchStatus = 'idle' | 'searching' | SearchFailure;

/** The lookup for the track that Lyrics shows. A result for any other track leaves it unchanged. */
interface LyricsSearchState {
    trackId: string | null;
    /** `undefined` while they are being read. */
    embeddedLyrics?: EmbeddedLyrics;
    /** The source that the user asked for. It overrides the priority order until the track changes. */
    chosenKind: LyricsKind | null;
    status: SearchStatus;
}

const initialState: LyricsSearchState = { trackId: null, chosenKind: null, status: 'idle' };

const slice = createSlice({
    name: 'lyricsSearch',
    initialState,
    reducers: {
        lyricsOpened: (_state, action: PayloadAction<string>) => ({
            ...initialState,
            trackId: action.payload,
        }),
        embeddedLyricsRead(state, action: PayloadAction<{ trackId: string; lyrics: EmbeddedLyrics }>) {
            if (action.payload.trackId === state.trackId) {
                state.embeddedLyrics = action.payload.lyrics;
            }
        },
        searchStatusChanged(state, action: PayloadAction<{ trackId: string; status: SearchStatus }>) {
            if (action.payload.trackId === state.trackId) {
                state.status = action.payload.status;
            }
        },
        lyricsKindChosen(state, action: PayloadAction<LyricsKind>) {
            state.chosenKind = action.payload;
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(onlineLyricsCached, (state, action) => {
                if (action.payload.trackId === state.trackId) {
                    state.chosenKind = 'online';
                    state.status = 'idle';
                }
            })
            .addCase(lyricsAttached, (state, action) => {
                if (action.payload.some(({ trackId }) => trackId === state.trackId)) {
                    state.chosenKind = 'lrc';
                    state.status = 'idle';
                }
            }),
});

export const lyricsSearchReducer = slice.reducer;
export const { lyricsOpened, embeddedLyricsRead, searchStatusChanged, lyricsKindChosen } = slice.actions;

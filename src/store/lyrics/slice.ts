import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LyricsKind } from '@/domain/lyrics/lyrics';

/** Embedded lyrics are not stored: they are read from the track when Lyrics opens. */
export type StoredLyricsKind = Exclude<LyricsKind, 'embedded'>;

export interface AttachedLyrics {
    trackId: string;
    /** The content of the .lrc file. */
    text: string;
}

/** Each text is its own entry, split into segments. Storage chunks arrays, so no text makes a large row. */
export interface LyricsState {
    /** The cached online lyrics, oldest first. */
    cacheEntries: { trackId: string; fetchedAt: number }[];
    /** No segments at all mean that the track is instrumental. */
    [key: `${StoredLyricsKind}:${string}`]: string[];
    /** The user removed this track's online lyrics, so they are not fetched automatically again. */
    [key: `rejected:${string}`]: true;
}

const SEGMENT_LENGTH = 256;
/** About a million characters, or 500 songs. */
const MAX_CACHED_SEGMENT_COUNT = 4000;

const initialState: LyricsState = { cacheEntries: [] };

function splitIntoSegments(text: string): string[] {
    return Array.from({ length: Math.ceil(text.length / SEGMENT_LENGTH) }, (_, index) =>
        text.slice(index * SEGMENT_LENGTH, (index + 1) * SEGMENT_LENGTH),
    );
}

function deleteCachedLyrics(state: LyricsState, trackId: string): void {
    if (state[`online:${trackId}`]) {
        delete state[`online:${trackId}`];
        state.cacheEntries = state.cacheEntries.filter((entry) => entry.trackId !== trackId);
    }
}

/** Deletes the oldest online lyrics until the cache has room for `segmentCount` more segments. */
function evictCachedLyrics(state: LyricsState, segmentCount: number): void {
    let usedSegmentCount = segmentCount;
    for (const { trackId } of [...state.cacheEntries].reverse()) {
        usedSegmentCount += state[`online:${trackId}`]?.length || 1;
        if (usedSegmentCount > MAX_CACHED_SEGMENT_COUNT) {
            deleteCachedLyrics(state, trackId);
        }
    }
}

const slice = createSlice({
    name: 'lyrics',
    initialState,
    reducers: {
        lyricsAttached(state, action: PayloadAction<AttachedLyrics[]>) {
            for (const { trackId, text } of action.payload) {
                state[`lrc:${trackId}`] = splitIntoSegments(text);
            }
        },
        onlineLyricsCached(
            state,
            action: PayloadAction<{ trackId: string; text: string; fetchedAt: number }>,
        ) {
            const { trackId, text, fetchedAt } = action.payload;
            const segments = splitIntoSegments(text);
            deleteCachedLyrics(state, trackId);
            evictCachedLyrics(state, segments.length);
            state[`online:${trackId}`] = segments;
            state.cacheEntries.push({ trackId, fetchedAt });
            delete state[`rejected:${trackId}`];
        },
        lyricsRemoved(state, action: PayloadAction<{ trackId: string; kind: StoredLyricsKind }>) {
            const { trackId, kind } = action.payload;
            if (kind === 'lrc') {
                delete state[`lrc:${trackId}`];
            } else {
                deleteCachedLyrics(state, trackId);
                state[`rejected:${trackId}`] = true;
            }
        },
        trackLyricsDeleted(state, { payload: trackId }: PayloadAction<string>) {
            deleteCachedLyrics(state, trackId);
            delete state[`lrc:${trackId}`];
            delete state[`rejected:${trackId}`];
        },
    },
});

export const lyricsReducer = slice.reducer;
export const { lyricsAttached, onlineLyricsCached, lyricsRemoved, trackLyricsDeleted } = slice.actions;

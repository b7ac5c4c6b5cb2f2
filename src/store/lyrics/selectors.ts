import { createSingleEntrySelector } from '../createSingleEntrySelector';
import type { RootState } from '../types';
import type { AttachedLyrics, StoredLyricsKind } from './slice';

const ATTACHED_KEY_PREFIX = 'lrc:';

export function selectLyricsSegments(
    state: RootState,
    trackId: string,
    kind: StoredLyricsKind,
): string[] | undefined {
    return state.lyrics[`${kind}:${trackId}`];
}

export function selectHasRejectedOnlineLyrics(state: RootState, trackId: string): boolean {
    return state.lyrics[`rejected:${trackId}`] === true;
}

/** Every .lrc file that the user attached. `lyricsAttached` restores them. */
export const selectAttachedLyrics = createSingleEntrySelector(
    [(state: RootState) => state.lyrics],
    (lyrics): AttachedLyrics[] =>
        Object.keys(lyrics)
            .filter((key) => key.startsWith(ATTACHED_KEY_PREFIX))
            .map((key) => key.slice(ATTACHED_KEY_PREFIX.length))
            .map((trackId) => ({ trackId, text: lyrics[`lrc:${trackId}`]?.join('') ?? '' })),
);

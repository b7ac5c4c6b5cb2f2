import { LYRICS_KINDS, type Lyrics } from '@/domain/lyrics/lyrics';
import { parseLrc } from '@/domain/lyrics/parseLrc';
import { createSingleEntrySelector } from '../createSingleEntrySelector';
import { selectLyricsSegments } from '../lyrics/selectors';
import type { StoredLyricsKind } from '../lyrics/slice';
import type { RootState } from '../types';

function createStoredLyricsSelector(kind: StoredLyricsKind) {
    return createSingleEntrySelector(
        [(state: RootState) => selectLyricsSegments(state, state.lyricsSearch.trackId ?? '', kind)],
        (segments) => segments && parseLrc(segments.join('')),
    );
}

/** Every source of the track that Lyrics shows, in order of priority. An instrumental has no lines. */
export const selectAvailableLyrics = createSingleEntrySelector(
    [
        createStoredLyricsSelector('lrc'),
        (state: RootState) => state.lyricsSearch.embeddedLyrics,
        createStoredLyricsSelector('online'),
    ],
    (lrc, embedded, online): Lyrics[] =>
        LYRICS_KINDS.flatMap((kind) => {
            const lyrics = { lrc, embedded, online }[kind];
            return lyrics && lyrics !== 'undecodable' ? [{ kind, ...lyrics }] : [];
        }),
);

/** Returns `undefined` while the sources of `trackId` are being read, and `null` if it has none. */
export function selectShownLyrics(state: RootState, trackId: string): Lyrics | null | undefined {
    const search = state.lyricsSearch;
    if (search.trackId !== trackId || search.embeddedLyrics === undefined) {
        return undefined;
    }
    const availableLyrics = selectAvailableLyrics(state);
    return availableLyrics.find(({ kind }) => kind === search.chosenKind) ?? availableLyrics[0] ?? null;
}

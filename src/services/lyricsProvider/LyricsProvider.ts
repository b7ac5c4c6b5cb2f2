import type { Track } from '@/domain/tracks/track';

export const LYRICS_TIMEOUT_MS = 8000;

/** All that a lookup reveals about a track. */
export type LyricsQuery = Pick<Track, 'title' | 'artist' | 'durationMs'>;

export interface OnlineLyrics {
    id: number;
    title: string;
    artist: string | null;
    album: string | null;
    durationMs: number | null;
    synced: boolean;
    /** LRC or plain text. Empty for an instrumental. */
    text: string;
}

export class LyricsTimeoutError extends Error {}

/** Both calls reject with `LyricsTimeoutError` after `LYRICS_TIMEOUT_MS`, and otherwise if the service fails. */
export interface LyricsProvider {
    /** Resolves with `null` if the service has no lyrics for this recording. */
    findLyrics(query: LyricsQuery): Promise<OnlineLyrics | null>;
    /** Resolves with candidates for the user to choose from. */
    searchLyrics(searchText: string): Promise<OnlineLyrics[]>;
}

export function createSearchText({ title, artist }: LyricsQuery): string {
    return artist === null ? title : `${title} ${artist}`;
}

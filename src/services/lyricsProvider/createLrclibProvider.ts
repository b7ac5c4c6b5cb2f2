import { z } from 'zod/v3';
import { runWithTimeout } from '@/domain/async/runWithTimeout';
import { createLrclibClient } from './createLrclibClient';
import {
    createSearchText,
    LYRICS_TIMEOUT_MS,
    LyricsTimeoutError,
    type LyricsProvider,
    type LyricsQuery,
    type OnlineLyrics,
} from './LyricsProvider';

/** `/api/get` rejects a longer duration. */
const MAX_DURATION_SECONDS = 3600;
const DURATION_TOLERANCE_MS = 2000;

const recordSchema = z.object({
    id: z.number(),
    trackName: z.string().nullish(),
    artistName: z.string().nullish(),
    albumName: z.string().nullish(),
    duration: z.number().nullish(),
    instrumental: z.boolean(),
    plainLyrics: z.string().nullish(),
    syncedLyrics: z.string().nullish(),
});

/** Returns `null` for a record that has no text and is not an instrumental. */
function convertRecord(record: z.infer<typeof recordSchema>): OnlineLyrics | null {
    const syncedText = record.syncedLyrics?.trim();
    const text = syncedText || record.plainLyrics?.trim() || '';
    if (text === '' && !record.instrumental) {
        return null;
    }
    return {
        id: record.id,
        title: record.trackName ?? '',
        artist: record.artistName || null,
        album: record.albumName || null,
        durationMs: record.duration ? Math.round(record.duration * 1000) : null,
        synced: !record.instrumental && Boolean(syncedText),
        text: record.instrumental ? '' : text,
    };
}

/** A result of another duration is another recording, whose times would be wrong. */
function findBestResult(results: readonly OnlineLyrics[], durationMs: number): OnlineLyrics | null {
    const candidates = results.filter(
        (result) =>
            result.durationMs !== null && Math.abs(result.durationMs - durationMs) <= DURATION_TOLERANCE_MS,
    );
    return candidates.find((result) => result.synced) ?? candidates[0] ?? null;
}

export function createLrclibProvider(options: { baseUrl: string; timeoutMs?: number }): LyricsProvider {
    const { baseUrl, timeoutMs = LYRICS_TIMEOUT_MS } = options;
    const requestJson = createLrclibClient(baseUrl);
    const createTimeoutError = () => new LyricsTimeoutError(`No response within ${timeoutMs} ms`);

    async function requestExactMatch({ title, artist, durationMs }: LyricsQuery, signal: AbortSignal) {
        const duration = Math.round(durationMs / 1000);
        if (!artist || duration < 1 || duration > MAX_DURATION_SECONDS) {
            return null;
        }
        const body = await requestJson(
            '/api/get',
            { track_name: title, artist_name: artist, duration },
            signal,
        );
        return body === null ? null : convertRecord(recordSchema.parse(body));
    }

    async function requestSearch(searchText: string, signal: AbortSignal) {
        const body = await requestJson('/api/search', { q: searchText }, signal);
        const records = recordSchema.array().parse(body ?? []);
        return records.flatMap((record) => convertRecord(record) ?? []);
    }

    async function requestBestMatch(query: LyricsQuery, signal: AbortSignal) {
        const exactMatch = await requestExactMatch(query, signal);
        return (
            exactMatch ??
            findBestResult(await requestSearch(createSearchText(query), signal), query.durationMs)
        );
    }

    return {
        findLyrics: (query) =>
            runWithTimeout((signal) => requestBestMatch(query, signal), timeoutMs, createTimeoutError),
        searchLyrics: (searchText) =>
            runWithTimeout((signal) => requestSearch(searchText, signal), timeoutMs, createTimeoutError),
    };
}

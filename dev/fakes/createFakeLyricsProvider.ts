import { sleep } from '@/domain/async/sleep';
import { formatDuration } from '@/i18n/format';
import {
    createSearchText,
    LYRICS_TIMEOUT_MS,
    LyricsTimeoutError,
    type LyricsProvider,
    type OnlineLyrics,
} from '@/services/lyricsProvider/LyricsProvider';
import type { FakeContext } from './FakeContext';

export type FakeLyricsMode = 'synced' | 'plain' | 'instrumental' | 'notFound' | 'fail';

export interface FakeLyricsProvider extends LyricsProvider {
    /** The search text of each request. */
    requests: string[];
    setMode(mode: FakeLyricsMode): void;
    /** A request that would take longer than `LYRICS_TIMEOUT_MS` times out. */
    setDelayMs(delayMs: number): void;
}

const LINES = [
    'The radio finds us first',
    'Half a song from home',
    'You hum the part you know',
    'I make the rest my own',
    '',
    'Turn it up, the night is young',
    'And every light is green',
    'We are the chorus no one sung',
    'And all the miles between',
];

const SYNCED_LYRICS: OnlineLyrics = {
    id: 1,
    title: 'Half a Song from Home',
    artist: 'The Night Signals',
    album: 'Green Lights',
    durationMs: 214_000,
    synced: true,
    text: LINES.map((line, index) => `[${formatDuration(2000 + index * 5000)}]${line}`).join('\n'),
};

const PLAIN_LYRICS: OnlineLyrics = {
    ...SYNCED_LYRICS,
    id: 2,
    title: 'Half a Song from Home (Live)',
    album: 'Live at the Depot',
    durationMs: 251_000,
    synced: false,
    text: ['Good evening, sing along', ...LINES].join('\n'),
};

const INSTRUMENTAL: OnlineLyrics = {
    ...SYNCED_LYRICS,
    id: 3,
    title: 'Half a Song from Home (Piano Version)',
    synced: false,
    text: '',
};

const RESULTS = {
    synced: [SYNCED_LYRICS, PLAIN_LYRICS, INSTRUMENTAL],
    plain: [PLAIN_LYRICS],
    instrumental: [INSTRUMENTAL],
    notFound: [],
};

/** Answers every query with the same canned lines. */
export function createFakeLyricsProvider({ network }: Pick<FakeContext, 'network'>): FakeLyricsProvider {
    const requests: string[] = [];
    let mode: FakeLyricsMode = 'synced';
    let delayMs = 0;

    async function searchLyrics(searchText: string): Promise<OnlineLyrics[]> {
        requests.push(searchText);
        await sleep(Math.min(delayMs, LYRICS_TIMEOUT_MS));
        if (delayMs > LYRICS_TIMEOUT_MS) {
            throw new LyricsTimeoutError(`No response within ${LYRICS_TIMEOUT_MS} ms`);
        }
        if (mode === 'fail' || !network.isOnline()) {
            throw new TypeError('Network request failed');
        }
        return RESULTS[mode];
    }

    return {
        findLyrics: async (query) => (await searchLyrics(createSearchText(query)))[0] ?? null,
        searchLyrics,

        requests,
        setMode(value) {
            mode = value;
        },
        setDelayMs(value) {
            delayMs = value;
        },
    };
}

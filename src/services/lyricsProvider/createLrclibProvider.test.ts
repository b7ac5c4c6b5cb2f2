import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createFakeLyricsProvider, type FakeLyricsMode } from '@dev/fakes/createFakeLyricsProvider';
import { createFakeNetwork } from '@dev/fakes/createFakeNetwork';
import { MAX_RESPONSE_SIZE } from './createLrclibClient';
import { createLrclibProvider } from './createLrclibProvider';
import { LyricsTimeoutError, type LyricsProvider } from './LyricsProvider';

type Responder = (response: ServerResponse) => void;

/** A slow machine must not cause a timeout that a test does not ask for. */
const LONG_TIMEOUT_MS = 200_000;
const QUERY = { title: 'Canopy', artist: 'Fern Radio', durationMs: 180_400 };
const RECORD = {
    id: 7,
    trackName: 'Canopy',
    artistName: 'Fern Radio',
    albumName: null,
    duration: 180,
    instrumental: false,
    plainLyrics: 'Leaves',
    syncedLyrics: '[00:01.00] Leaves',
};

function createResponder(body: unknown, status = 200, headers = {}): Responder {
    return (response) => response.writeHead(status, headers).end(JSON.stringify(body));
}

const respondNotFound = createResponder({ name: 'TrackNotFound', statusCode: 404 }, 404);

let server: Server | undefined;

/** Starts a loopback server that answers each request with the next of `responders`. */
async function startServer(responders: Responder[], timeoutMs = LONG_TIMEOUT_MS) {
    const requests: IncomingMessage[] = [];
    server = createServer((request, response) => responders[requests.push(request) - 1]?.(response));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    return { provider: createLrclibProvider({ baseUrl, timeoutMs }), requests };
}

const RESPONDERS_BY_MODE: Record<FakeLyricsMode, Responder> = {
    synced: createResponder(RECORD),
    plain: createResponder({ ...RECORD, syncedLyrics: null }),
    instrumental: createResponder({ ...RECORD, instrumental: true }),
    notFound: (response) =>
        response.req.url?.startsWith('/api/get') ? respondNotFound(response) : response.end('[]'),
    fail: (response) => response.destroy(),
};

async function startLrclibProvider(mode: FakeLyricsMode): Promise<LyricsProvider> {
    const respond = RESPONDERS_BY_MODE[mode];
    return (await startServer([respond, respond])).provider;
}

async function startFakeProvider(mode: FakeLyricsMode): Promise<LyricsProvider> {
    const provider = createFakeLyricsProvider({ network: createFakeNetwork() });
    provider.setMode(mode);
    return provider;
}

function getParameters(request: IncomingMessage | undefined) {
    return Object.fromEntries(new URLSearchParams(request?.url?.split('?')[1]));
}

afterEach(() => {
    server?.closeAllConnections();
    server?.close();
});

describe.each([
    ['LRCLIB', startLrclibProvider],
    ['the fake', startFakeProvider],
])('%s as a LyricsProvider', (_name, startProvider) => {
    test.each<[FakeLyricsMode, object]>([
        ['synced', { synced: true, text: expect.stringMatching(/^\[\d+:\d+/) }],
        ['plain', { synced: false, text: expect.stringMatching(/^\w/) }],
        ['instrumental', { synced: false, text: '' }],
    ])('finds %s lyrics', async (mode, expected) => {
        const provider = await startProvider(mode);

        expect(await provider.findLyrics(QUERY)).toMatchObject(expected);
    });

    test('an unknown recording has no lyrics', async () => {
        const provider = await startProvider('notFound');

        expect(await provider.findLyrics(QUERY)).toBeNull();
    });

    test('an unknown title has no search results', async () => {
        const provider = await startProvider('notFound');

        expect(await provider.searchLyrics('Canopy')).toEqual([]);
    });

    test('a network failure is rejected', async () => {
        const provider = await startProvider('fail');

        await expect(provider.findLyrics(QUERY)).rejects.toMatchObject({ name: 'TypeError' });
    });
});

test.each([
    ['synced', {}, { synced: true, text: '[00:01.00] Leaves' }],
    ['plain', { syncedLyrics: null }, { synced: false, text: 'Leaves' }],
    ['instrumental', { instrumental: true, plainLyrics: null, syncedLyrics: null }, { text: '' }],
])('a %s record is converted', async (_name, fields, expected) => {
    const { provider } = await startServer([createResponder({ ...RECORD, ...fields })]);

    expect(await provider.findLyrics(QUERY)).toMatchObject(expected);
});

test('after 404, the synced search result of the same duration is chosen', async () => {
    const records = [
        { ...RECORD, id: 1, duration: 240 },
        { ...RECORD, id: 2, syncedLyrics: null },
        { ...RECORD, id: 3, duration: 182 },
    ];
    const { provider } = await startServer([respondNotFound, createResponder(records)]);

    expect(await provider.findLyrics(QUERY)).toMatchObject({ id: 3 });
});

test('a track without an artist is searched by title', async () => {
    const { provider, requests } = await startServer([createResponder([])]);

    await provider.findLyrics({ ...QUERY, artist: null });

    expect(requests.map(({ url }) => url)).toEqual(['/api/search?q=Canopy']);
});

test.each(['Salt & Sand', '#1 = 100%?', 'C++ / C#', '真夜中の交差点 🌙'])(
    'the title %s arrives intact',
    async (title) => {
        const { provider, requests } = await startServer([createResponder(RECORD)]);

        await provider.findLyrics({ ...QUERY, title });

        expect(getParameters(requests[0])).toEqual({
            track_name: title,
            artist_name: 'Fern Radio',
            duration: '180',
        });
    },
);

test('the headers identify the app and not the user', async () => {
    const { provider, requests } = await startServer([createResponder(RECORD)]);

    await provider.findLyrics(QUERY);

    expect(requests[0]?.headers).toMatchObject({
        'user-agent': expect.stringMatching(/^Starling\/[\d.]+ \(app\.starling\.player\)$/),
        'accept-language': '*',
    });
});

test('503 is retried after a short Retry-After', async () => {
    const respondOverloaded = createResponder({ name: 'ServerOverloaded' }, 503, { 'Retry-After': '1' });
    const { provider } = await startServer([respondOverloaded, createResponder(RECORD)]);

    expect(await provider.findLyrics(QUERY)).toMatchObject({ id: RECORD.id });
});

test.each(['3600', 'Fri, 01 Jan 2100 00:00:00 GMT'])(
    '429 with Retry-After %s stops all requests',
    async (value) => {
        const { provider, requests } = await startServer([
            createResponder({}, 429, { 'Retry-After': value }),
        ]);

        await expect(provider.findLyrics(QUERY)).rejects.toThrow('Retry-After');
        await expect(provider.searchLyrics('Canopy')).rejects.toThrow('Retry-After');

        expect(requests).toHaveLength(1);
    },
);

test('a body of exactly the size limit is accepted', async () => {
    const body = JSON.stringify(RECORD).padEnd(MAX_RESPONSE_SIZE);
    const { provider } = await startServer([(response) => response.end(body)]);

    expect(await provider.findLyrics(QUERY)).toMatchObject({ id: RECORD.id });
});

test.each<[string, Responder, string]>([
    ['status 500', createResponder({}, 500), 'status 500'],
    ['an HTML page', (response) => response.end('<html>Sign in to Wi-Fi</html>'), 'JSON'],
    ['a record of another shape', createResponder({ ...RECORD, plainLyrics: 1 }), 'plainLyrics'],
    [
        'an oversized body',
        createResponder({ ...RECORD, plainLyrics: 'a'.repeat(MAX_RESPONSE_SIZE) }),
        'limit',
    ],
    ['a dropped connection', (response) => response.destroy(), 'fetch failed'],
])('%s is rejected', async (_name, respond, message) => {
    const { provider } = await startServer([respond]);

    await expect(provider.findLyrics(QUERY)).rejects.toThrow(message);
});

test.each<[string, Responder]>([
    ['headers', () => undefined],
    ['the end of the body', (response) => response.write('{')],
])('a request times out while it waits for %s', async (_name, respond) => {
    const { provider } = await startServer([respond], 200);

    await expect(provider.findLyrics(QUERY)).rejects.toThrow(LyricsTimeoutError);
});

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { pressButton, pressStar, typeText } from '@dev/testing/interactions';
import { advanceTime } from '@dev/testing/renderApp';
import { PUSH_DEADLINE_MS } from '@dev/testing/sync';
import { BACKUP_EXTENSION } from '@/domain/backup/backup';
import { launchEntryPoint, moveToBackground, playLibrarySong, type LaunchedPhone } from './launchEntryPoint';

const USERNAME = 'zoe';
const PASSWORD = 'tern-and-plover-42';
const BASIC_CREDENTIALS = Buffer.from(`${USERNAME}:${PASSWORD}`).toString('base64');
const EMPTY_COLLECTION = `<multistatus xmlns="DAV:"><response><href>/ratings/</href><propstat>
    <prop><resourcetype><collection/></resourcetype></prop><status>HTTP/1.1 200 OK</status>
    </propstat></response></multistatus>`;

let phone: LaunchedPhone;

function respondWithStatus(status: number): void {
    phone.sendRequest.mockImplementation(async () => new Response(EMPTY_COLLECTION, { status }));
}

/** Connects at the third attempt, after a network failure and a refusal. */
async function connectWebDav(): Promise<void> {
    await pressButton('Location');
    await pressButton('WebDAV', 'radio');
    await typeText('Address', 'dav.invalid/ratings');
    await typeText('User name', USERNAME);
    await typeText('Password', PASSWORD);
    await pressButton('Connect');
    respondWithStatus(401);
    await pressButton('Connect');
    respondWithStatus(207);
    await pressButton('Connect');
    await advanceTime(PUSH_DEADLINE_MS);
}

/** Returns the text of the files below `directory` of the app's container that end in `extension`. */
function readFiles(directory: string, extension: string): string[] {
    const directoryPath = path.join(phone.containerDirectory, directory);
    return readdirSync(directoryPath, { recursive: true, encoding: 'utf8' })
        .filter((name) => name.endsWith(extension))
        .map((name) => readFileSync(path.join(directoryPath, name)))
        .map((bytes) => String(extension === BACKUP_EXTENSION ? gunzipSync(bytes) : bytes));
}

beforeAll(async () => {
    phone = await launchEntryPoint();
    await playLibrarySong('Glaze');
    await pressStar('Glaze', 4);
    await pressButton('Settings');
    await connectWebDav();
    respondWithStatus(500);
    await pressButton('Sync now');
    await pressButton('Back');
    await pressButton('Import and export');
    await pressButton('Export ratings');
    await pressButton('Save a backup');
    await moveToBackground();
});

afterAll(() => phone.deleteFiles());

test('the keystore holds the password', () => {
    expect([...phone.keystore.values()]).toEqual([PASSWORD]);
});

test("every request goes to the user's server", () => {
    const origins = phone.sendRequest.mock.calls.map(([url]) => new URL(url).origin);

    expect(new Set(origins)).toEqual(new Set(['https://dav.invalid']));
});

// `expectedText` shows that the output is the one that could have held the password.
test.each([
    { output: 'log message', expectedText: 'Sync failed', listTexts: () => phone.logMessages },
    { output: 'stored row', expectedText: 'dav.invalid', listTexts: () => [...phone.storedRows].flat() },
    { output: 'ratings export', expectedText: 'Glaze', listTexts: () => readFiles('Caches', 'csv') },
    { output: 'saved backup', expectedText: 'Glaze', listTexts: () => readFiles('Caches', BACKUP_EXTENSION) },
    {
        output: 'automatic backup',
        expectedText: 'Glaze',
        listTexts: () => readFiles('Documents', BACKUP_EXTENSION),
    },
    {
        output: 'request URL or body',
        expectedText: 'Glaze',
        listTexts: () => phone.sendRequest.mock.calls.map(([url, options]) => `${url} ${options?.body}`),
    },
])('no $output holds the password', ({ expectedText, listTexts }) => {
    const text = listTexts().join('\n');

    expect(text).toContain(expectedText);
    expect(text).not.toContain(PASSWORD);
    expect(text).not.toContain(BASIC_CREDENTIALS);
});

import { setTimeout as sleep } from 'node:timers/promises';
import { parseFile, updateFile } from 'music-metadata/node';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { copyAudioFixture, createFakeTerminal } from '@dev/testing/desktop';
import {
    startWebDavServer,
    WEBDAV_LOGIN,
    WEBDAV_SERVER_NAMES,
    type WebDavServer,
} from '@dev/testing/startWebDavServer';
import { rateTrack } from '@dev/testing/sync';
import { setUpTemporaryDirectories } from '@dev/testing/temporaryDirectories';
import { getStarsByTitle } from '@dev/testing/tracks';
import type { AudioMetadata } from '@/domain/audio/readAudioMetadata';
import type { WebDavLocation } from '@/domain/sync/syncLocation';
import { createCloudStore } from '@/services/cloud/createCloudStore';
import { createWebDavDirectory } from '@/services/cloud/createWebDavDirectory';
import type { AppStore } from '@/store/createStore';
import { selectSyncStatus } from '@/store/sync/selectors';
import { changeSyncLocation } from '@/store/sync/thunks';
import { syncRequested } from '@/store/syncActivity/slice';
import { readFileMetadata } from './libraries/createFileLibrary';
import { runCommand } from './runCommand';

const POLL_INTERVAL_MS = 20;
const MAX_POLL_COUNT = 3000;

const createDirectory = setUpTemporaryDirectories();

/** Advances the store's fake timers in step with real time, in which the server answers. */
async function waitUntil(isReady: () => boolean): Promise<void> {
    for (let pollCount = 0; pollCount < MAX_POLL_COUNT && !isReady(); pollCount++) {
        await sleep(POLL_INTERVAL_MS);
        await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
    }
}

/** Launches a phone whose library has the recording under an id of its own, and syncs it with `url`. */
async function launchPhone({ title, artist, durationMs }: AudioMetadata, url: string): Promise<AppStore> {
    const location: WebDavLocation = { kind: 'webDav', url, username: WEBDAV_LOGIN.username };
    const directory = createWebDavDirectory(location, WEBDAV_LOGIN.password);
    const device = createTestDevice();
    device.services.cloud.openStore = async (_location, deviceId) => createCloudStore(directory, deviceId);
    device.services.musicLibrary.setSongs([{ title, artist, durationMs }]);
    const store = await device.launchApp();
    await store.dispatch(changeSyncLocation(location));
    return store;
}

describe.each(WEBDAV_SERVER_NAMES)('through %s', (serverName) => {
    let server: WebDavServer;

    beforeAll(async () => {
        server = await startWebDavServer(serverName);
    });

    afterAll(() => {
        jest.useRealTimers();
        return server.stopServer();
    });

    test("a rating goes from the app's store into a FLAC's tag, and a changed tag comes back", async () => {
        const audioDirectory = createDirectory();
        const flacPath = copyAudioFixture('24bit_96khz.flac', audioDirectory);
        const metadata = await readFileMetadata(flacPath);
        const args = [
            '--webdav',
            server.url,
            '--user',
            WEBDAV_LOGIN.username,
            '--files',
            audioDirectory,
            '--state-directory',
            createDirectory(),
            '--apply',
        ];
        const store = await launchPhone(metadata, server.url);

        rateTrack(store, metadata.title, { stars: 4 });
        await waitUntil(() => selectSyncStatus(store.getState()) === 'synced');
        await runCommand(args, createFakeTerminal(WEBDAV_LOGIN.password));
        expect((await parseFile(flacPath)).native.vorbis).toContainEqual({ id: 'RATING', value: '80' });

        await updateFile(flacPath, { native: { RATING: '40' } });
        await runCommand(args, createFakeTerminal(WEBDAV_LOGIN.password));
        store.dispatch(syncRequested());
        await waitUntil(() => getStarsByTitle(store, metadata.title) !== 4);
        expect(getStarsByTitle(store, metadata.title)).toBe(2);
    });
});

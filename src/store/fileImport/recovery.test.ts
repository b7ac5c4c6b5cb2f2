import { createTestDevice, SETTLE_MS, type TestDevice } from '@dev/testing/createTestDevice';
import { createExternalFile, importFiles } from '@dev/testing/importFiles';
import { getStarsByTitle, getTrackByTitle } from '@dev/testing/tracks';
import type { AppStore } from '../createStore';
import { deleteImportedTrack } from '../importedTracks/thunks';
import { setStars } from '../ratings/tapThunks';
import { selectImportedTracks } from '../tracks/selectors';
import { filesQueued } from './slice';

type Fault = 'kill' | 'rejection';
type Operation = (...callArguments: unknown[]) => Promise<unknown>;

const OPERATION_NAMES = {
    storage: ['setMany', 'removeMany'],
    fileSystem: [
        'hasFile',
        'openFile',
        'listFiles',
        'writeFile',
        'moveFile',
        'deleteFile',
        'copyExternalFile',
        'releaseExternalFile',
        'hashFile',
        'getFreeByteCount',
    ],
};

/** Makes the storage or file operation number `faultIndex` fail. `disarmFault` returns whether it ran. */
function injectFault(device: TestDevice, fault: Fault, faultIndex: number) {
    let remainingCount = faultIndex;
    for (const serviceName of ['storage', 'fileSystem'] as const) {
        const service = device.services[serviceName] as unknown as Record<string, Operation>;
        for (const name of OPERATION_NAMES[serviceName]) {
            const operation = service[name] as Operation;
            service[name] = (...callArguments) => {
                if (remainingCount-- !== 0) {
                    return operation(...callArguments);
                }
                if (fault === 'rejection') {
                    return Promise.reject(new Error(`EIO: injected fault in ${name}`));
                }
                device.killApp();
                return new Promise(() => undefined);
            };
        }
    }
    return function disarmFault(): boolean {
        const hasFaulted = remainingCount < 0;
        remainingCount = -1;
        return hasFaulted;
    };
}

function expectFilesToMatchTracks(device: TestDevice, store: AppStore): void {
    const expectedPaths = selectImportedTracks(store.getState()).flatMap(({ id, fileUri, artworkId }) =>
        [fileUri, artworkId, `audio-origins/${id.replace('file:', '')}.json`].filter(Boolean),
    );
    const paths = device.services.fileSystem.listAllPaths().filter((path) => /^(audio|temporary)/.test(path));
    expect(paths.sort()).toEqual(expectedPaths.sort());
}

async function launchWithRatedFile(fixture = 'audio/no_tags.mp3') {
    const device = createTestDevice();
    const store = await device.launchApp();
    await importFiles(device, store, [fixture]);
    const track = getTrackByTitle(store, selectImportedTracks(store.getState())[0]?.title ?? '');
    store.dispatch(setStars(track, 4));
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    return { device, store, track };
}

type Launch = Awaited<ReturnType<typeof launchWithRatedFile>>;

/** Runs `startAction` once for each of its operations, with a fault there, and restarts the app. */
async function runWithEachFault(
    fault: Fault,
    fixture: string,
    startAction: (launch: Launch) => void,
    checkRestart: (device: TestDevice, store: AppStore) => void,
): Promise<void> {
    for (let faultIndex = 0, hasFaulted = true; hasFaulted; faultIndex++) {
        const launch = await launchWithRatedFile(fixture);
        const disarmFault = injectFault(launch.device, fault, faultIndex);
        startAction(launch);
        await jest.advanceTimersByTimeAsync(SETTLE_MS);
        hasFaulted = disarmFault();
        checkRestart(launch.device, await launch.device.launchApp());
    }
}

describe.each<Fault>(['kill', 'rejection'])('after a %s at any operation', (fault) => {
    test('of an import, the files match the tracks', () =>
        runWithEachFault(
            fault,
            'audio/no_tags.mp3',
            ({ device, store }) =>
                store.dispatch(filesQueued([createExternalFile(device, 'audio/large_cover.mp3')])),
            expectFilesToMatchTracks,
        ));

    test('of an import, a track that arrived has its tag rating', () =>
        runWithEachFault(
            fault,
            'audio/no_tags.mp3',
            ({ device, store }) =>
                store.dispatch(filesQueued([createExternalFile(device, 'audio/rating_scale_5.flac')])),
            (_device, store) =>
                selectImportedTracks(store.getState()).forEach(({ title }) =>
                    expect(getStarsByTitle(store, title)).toBe(4),
                ),
        ));

    test('of a deletion, the files match the tracks', () =>
        runWithEachFault(
            fault,
            'audio/large_cover.mp3',
            ({ store, track }) => store.dispatch(deleteImportedTrack(track)),
            expectFilesToMatchTracks,
        ));
});

test('with empty storage, the files become the same tracks again', async () => {
    const { device, track } = await launchWithRatedFile();
    const { storage } = device.services;
    await storage.removeMany(await storage.getAllKeys());

    const store = await device.launchApp();

    expect(selectImportedTracks(store.getState())).toEqual([track]);
});

test('a track in a corrupt row returns with its rating', async () => {
    const { device } = await launchWithRatedFile();
    const { storage } = device.services;
    const [rowKey = ''] = (await storage.getAllKeys()).filter((key) => key.startsWith('importedTracks/'));
    await storage.setMany({ [rowKey]: '{"file' });

    const store = await device.launchApp();

    expect(getStarsByTitle(store, 'no_tags')).toBe(4);
});

test('a stored file that cannot be read is not deleted', async () => {
    const device = createTestDevice();
    await device.services.fileSystem.writeFile('audio/damaged.mp3', new Uint8Array(8));

    await device.launchApp();

    expect(device.services.fileSystem.listAllPaths()).toContain('audio/damaged.mp3');
});

test('a failed listing drops no track', async () => {
    const { device, track } = await launchWithRatedFile();
    device.services.fileSystem.listFiles = () => Promise.reject(new Error('EIO'));

    const store = await device.launchApp();

    expect(selectImportedTracks(store.getState())).toEqual([track]);
});

test('a track whose file vanished has its rating when it is imported again', async () => {
    const { device, track } = await launchWithRatedFile();
    await device.services.fileSystem.deleteFile(track.fileUri ?? '');
    const store = await device.launchApp();

    await importFiles(device, store, ['audio/no_tags.mp3']);

    expect(getStarsByTitle(store, 'no_tags')).toBe(4);
    expectFilesToMatchTracks(device, store);
});

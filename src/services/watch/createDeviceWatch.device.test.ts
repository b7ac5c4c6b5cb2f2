import { createFakeFileSystem } from '@dev/fakes/createFakeFileSystem';
import { createTestTrack } from '@dev/testing/tracks';
import { createCompanionTrack } from '@/domain/companion/snapshot';

const STATUS = { isPaired: true, isAppInstalled: true, storedTrackIds: [] };

/** Like the native module, it reports the status in response to `startEvents`. */
function createNativeWatch() {
    const onStatus = jest.fn();
    return {
        onStatus,
        onTransferProgress: jest.fn(),
        onTransferFailure: jest.fn(),
        onCommand: jest.fn(),
        sendFile: jest.fn(),
        startEvents: () => onStatus.mock.lastCall?.[0](STATUS),
    };
}

async function createWatch(nativeWatch: object | undefined) {
    jest.resetModules();
    (await import('react-native')).NativeModules.NativeWatch = nativeWatch;
    return (await import('./createDeviceWatch')).createDeviceWatch(createFakeFileSystem());
}

test('a subscriber receives the first status', async () => {
    const listener = jest.fn();

    (await createWatch(createNativeWatch())).subscribe(listener);

    expect(listener).toHaveBeenCalledWith({ type: 'status', status: STATUS });
});

test('a file is passed as a URL, with its track as JSON', async () => {
    const nativeWatch = createNativeWatch();
    const watch = await createWatch(nativeWatch);
    const track = createCompanionTrack(createTestTrack(), undefined);

    await watch.sendFile({ track, path: 'audio/a.flac', needsConversion: true });

    expect(nativeWatch.sendFile).toHaveBeenCalledWith(
        JSON.stringify(track),
        'file:///app/audio/a.flac',
        true,
    );
});

test('a platform without the native module emits nothing', async () => {
    const listener = jest.fn();

    (await createWatch(undefined)).subscribe(listener);

    expect(listener).not.toHaveBeenCalled();
});

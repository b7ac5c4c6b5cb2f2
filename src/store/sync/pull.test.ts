import { FAKE_DIRECTORY_LOCATION } from '@dev/fakes/createFakeCloud';
import { SLOW_REQUEST_MS } from '@dev/fakes/createFakeSyncDirectory';
import { SETTLE_MS } from '@dev/testing/createTestDevice';
import {
    createStarsEdit,
    createStarsRating,
    getCloudStars,
    launchSyncedDevice,
    PUSH_DEADLINE_MS,
    rateTrack,
    syncNow,
} from '@dev/testing/sync';
import { getStarsByTitle, getTrackByTitle, playAllTracks } from '@dev/testing/tracks';
import type { AppStore } from '../createStore';
import { applyRatings } from '../ratings/thunks';
import { settingsChanged } from '../settings/slice';
import { changeSyncLocation, connectDirectory } from './thunks';

type SyncedDevice = Awaited<ReturnType<typeof launchSyncedDevice>>;

async function setSyncEnabled(store: AppStore, syncEnabled: boolean): Promise<void> {
    store.dispatch(settingsChanged({ syncEnabled }));
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
}

/** Another device has given Canopy 5 stars, and this one has not pulled them yet. */
async function launchWithRemoteRating(): Promise<SyncedDevice> {
    const syncedDevice = await launchSyncedDevice();
    syncedDevice.services.cloud.pushFromOtherDevice([createStarsEdit('Canopy', 5)]);
    return syncedDevice;
}

/** This device has given Canopy 4 stars and pushed them. */
async function launchWithPushedRating(): Promise<SyncedDevice> {
    const syncedDevice = await launchSyncedDevice();
    rateTrack(syncedDevice.store, 'Canopy', { stars: 4 });
    await jest.advanceTimersByTimeAsync(PUSH_DEADLINE_MS);
    return syncedDevice;
}

describe('a pull', () => {
    test.each<[string, (syncedDevice: SyncedDevice) => void]>([
        ['a track change', ({ store }) => playAllTracks(store)],
        [
            'a return to the foreground',
            ({ services }) => [false, true].forEach(services.appLifecycle.setForeground),
        ],
    ])('follows %s', async (_name, triggerPull) => {
        const syncedDevice = await launchWithRemoteRating();

        triggerPull(syncedDevice);
        await jest.advanceTimersByTimeAsync(SETTLE_MS);

        expect(getStarsByTitle(syncedDevice.store, 'Canopy')).toBe(5);
    });

    test('follows a launch', async () => {
        const { device } = await launchWithRemoteRating();

        expect(getStarsByTitle(await device.launchApp(), 'Canopy')).toBe(5);
    });

    test('merges a rating that arrives late with an old timestamp', async () => {
        const { store, services } = await launchWithPushedRating();
        services.cloud.pushFromOtherDevice([createStarsEdit('Lichen', 2)], Date.now() - 86_400_000);

        await syncNow(store);

        expect(getStarsByTitle(store, 'Lichen')).toBe(2);
    });

    test('logs a pending change that loses, and shows no notice', async () => {
        const { store, services } = await launchSyncedDevice();
        rateTrack(store, 'Canopy', { stars: 2 });
        const target = getTrackByTitle(store, 'Canopy');
        services.cloud.pushFromOtherDevice([{ target, values: { stars: 5 } }], Date.now() + 1);

        await syncNow(store);

        expect(services.logger.messages).toContainEqual(expect.stringContaining('Sync conflict'));
        expect(store.getState().notice.current).toBeNull();
    });

    test('does not advance the cursor until the ratings are stored', async () => {
        const { store, services } = await launchWithRemoteRating();
        services.storage.faults.failsWrites = true;

        await syncNow(store);

        expect(store.getState().sync.cursor).toEqual([]);
    });

    test('writes no row if nothing is new', async () => {
        const { store, services } = await launchWithPushedRating();
        const setMany = jest.spyOn(services.storage, 'setMany');

        await syncNow(store);

        expect(setMany).not.toHaveBeenCalled();
    });

    test('changes nothing if it ends after the user disconnected', async () => {
        const { store, directory } = await launchWithRemoteRating();
        directory.setMode('slow');
        await syncNow(store);

        store.dispatch(changeSyncLocation(null));
        await jest.advanceTimersByTimeAsync(3 * SLOW_REQUEST_MS);

        expect(getStarsByTitle(store, 'Canopy')).toBe(0);
    });
});

describe('a full merge', () => {
    test('pushes what was rated with sync off, with its original timestamp', async () => {
        const { store, directory } = await launchSyncedDevice();
        await setSyncEnabled(store, false);
        const ratedAt = Date.now();
        rateTrack(store, 'Canopy', { stars: 4 });
        await jest.advanceTimersByTimeAsync(60_000);

        await setSyncEnabled(store, true);

        const contents = Array.from(directory.files.values(), (text) => JSON.parse(text));
        expect(contents).toMatchObject([{ ratings: [{ stars: 4, updatedAt: ratedAt }] }]);
    });

    test('pushes nothing that the cloud already has', async () => {
        const { store, directory } = await launchWithPushedRating();

        await setSyncEnabled(store, false);
        await setSyncEnabled(store, true);

        expect(directory.files.size).toBe(1);
    });

    test('fills a new location', async () => {
        const { store, directory } = await launchWithRemoteRating();
        await syncNow(store);
        directory.files.clear();

        store.dispatch(changeSyncLocation({ ...FAKE_DIRECTORY_LOCATION, reference: 'another-directory' }));
        await jest.advanceTimersByTimeAsync(SETTLE_MS);

        expect(getCloudStars(directory)).toEqual({ Canopy: 5 });
    });

    test('refills a location whose files were deleted', async () => {
        const { store, directory } = await launchWithPushedRating();
        directory.files.clear();

        await syncNow(store);

        expect(getCloudStars(directory)).toEqual({ Canopy: 4 });
    });

    test('recovers the ratings of a corrupt row', async () => {
        const { device, store, services } = await launchWithRemoteRating();
        await syncNow(store);
        const ratingKeys = (await services.storage.getAllKeys()).filter((key) => key.startsWith('ratings/'));
        await services.storage.setMany(Object.fromEntries(ratingKeys.map((key) => [key, '{"truncated'])));

        expect(getStarsByTitle(await device.launchApp(), 'Canopy')).toBe(5);
    });

    test('follows a restore', async () => {
        const { store, directory } = await launchWithPushedRating();

        store.dispatch(applyRatings([createStarsRating('Lichen', 2)], 'restore'));
        await jest.advanceTimersByTimeAsync(SETTLE_MS);

        expect(directory.requests).toContain('readFile');
    });
});

test('picking the current directory again keeps its permission', async () => {
    const { store, services } = await launchSyncedDevice();

    store.dispatch(connectDirectory());
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect(services.cloud.releasedLocations).toEqual([]);
});

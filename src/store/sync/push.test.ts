import { SLOW_REQUEST_MS } from '@dev/fakes/createFakeSyncDirectory';
import { getCloudStars, launchSyncedDevice, PUSH_DEADLINE_MS, rateTrack, syncNow } from '@dev/testing/sync';
import { sleep } from '@/domain/async/sleep';
import { COMPACTION_FILE_COUNT } from '@/domain/sync/syncCursor';
import { REQUEST_TIMEOUT_MS } from '@/services/cloud/addRequestTimeout';
import type { AppStore } from '../createStore';
import { settingsChanged } from '../settings/slice';
import { selectPendingCount, selectSyncProblem, selectSyncStatus } from './selectors';

describe('a rating change', () => {
    test('is pending within the same action', async () => {
        const { store } = await launchSyncedDevice();

        rateTrack(store, 'Canopy', { stars: 4 });

        expect(selectPendingCount(store.getState())).toBe(1);
    });

    test('counts once however often its track changes', async () => {
        const { store } = await launchSyncedDevice();

        rateTrack(store, 'Canopy', { stars: 4 });
        rateTrack(store, 'Canopy', { love: 'love' });

        expect(selectPendingCount(store.getState())).toBe(1);
    });

    test('is pushed within 2 s while the user keeps rating', async () => {
        const { store, directory } = await launchSyncedDevice();

        rateTrack(store, 'Canopy', { stars: 4 });
        for (const stars of [1, 2, 3, 4, 5]) {
            rateTrack(store, 'Lichen', { stars });
            await jest.advanceTimersByTimeAsync(PUSH_DEADLINE_MS / 5);
        }

        expect(getCloudStars(directory).Canopy).toBe(4);
    });

    test('is pushed within 2 s while a pull hangs', async () => {
        const { store, directory } = await launchSyncedDevice();
        directory.setMode('unresponsive');
        await syncNow(store);
        directory.setMode('online');

        rateTrack(store, 'Canopy', { stars: 4 });
        await jest.advanceTimersByTimeAsync(PUSH_DEADLINE_MS);

        expect(getCloudStars(directory)).toEqual({ Canopy: 4 });
    });

    test('is pushed at once when the app leaves the foreground', async () => {
        const { store, directory, services } = await launchSyncedDevice();
        rateTrack(store, 'Canopy', { stars: 4 });

        services.appLifecycle.setForeground(false);
        await jest.advanceTimersByTimeAsync(0);

        expect(getCloudStars(directory)).toEqual({ Canopy: 4 });
    });

    test('stays pending if it is made during a push', async () => {
        const { store, directory } = await launchSyncedDevice();
        directory.setMode('slow');
        rateTrack(store, 'Canopy', { stars: 4 });
        await jest.advanceTimersByTimeAsync(PUSH_DEADLINE_MS);

        rateTrack(store, 'Canopy', { stars: 2 });
        await jest.advanceTimersByTimeAsync(SLOW_REQUEST_MS);

        expect(getCloudStars(directory)).toEqual({ Canopy: 4 });
        expect(selectPendingCount(store.getState())).toBe(1);
    });

    test('is pushed after a restart', async () => {
        const { device, store, directory } = await launchSyncedDevice();
        rateTrack(store, 'Canopy', { stars: 4 });
        await jest.advanceTimersByTimeAsync(0);

        await device.launchApp();

        expect(getCloudStars(directory)).toEqual({ Canopy: 4 });
    });

    test('is not pushed once sync is turned off', async () => {
        const { store, directory } = await launchSyncedDevice();
        rateTrack(store, 'Canopy', { stars: 4 });

        store.dispatch(settingsChanged({ syncEnabled: false }));
        await jest.advanceTimersByTimeAsync(PUSH_DEADLINE_MS);

        expect(directory.requests).toEqual([]);
    });
});

describe('after a failure', () => {
    test.each(['offline', 'refusing'] as const)(
        'a cloud that is %s is retried after 5 s, 30 s, and then every 5 min',
        async (mode) => {
            const { store, directory, services } = await launchSyncedDevice();
            const failureTimes: number[] = [];
            jest.spyOn(services.logger, 'warn').mockImplementation(() => failureTimes.push(Date.now()));
            directory.setMode(mode);

            rateTrack(store, 'Canopy', { stars: 4 });
            await jest.advanceTimersByTimeAsync(700_000);

            const delays = failureTimes.slice(1).map((time, index) => time - Number(failureTimes[index]));
            expect(delays).toEqual([5000, 30_000, 300_000, 300_000]);
        },
    );

    test('a request without an answer times out and leaves the rating pending', async () => {
        const { store, directory } = await launchSyncedDevice();
        directory.setMode('unresponsive');

        rateTrack(store, 'Canopy', { stars: 4 });
        await jest.advanceTimersByTimeAsync(PUSH_DEADLINE_MS + REQUEST_TIMEOUT_MS);

        expect(selectSyncProblem(store.getState())).toBe('unreachable');
        expect(selectPendingCount(store.getState())).toBe(1);
    });

    test('reconnecting retries at once', async () => {
        const { store, directory, services } = await launchSyncedDevice();
        directory.setMode('offline');
        rateTrack(store, 'Canopy', { stars: 4 });
        await jest.advanceTimersByTimeAsync(60_000);
        services.network.setOnline(false);
        directory.setMode('online');

        services.network.setOnline(true);
        await jest.advanceTimersByTimeAsync(0);

        expect(selectSyncStatus(store.getState())).toBe('synced');
    });
});

async function pushUntilCompaction(store: AppStore): Promise<void> {
    for (let pushIndex = 0; pushIndex < COMPACTION_FILE_COUNT; pushIndex++) {
        rateTrack(store, 'Canopy', { stars: (pushIndex % 5) + 1 });
        await jest.advanceTimersByTimeAsync(PUSH_DEADLINE_MS);
    }
}

test('many pushes are compacted into one file', async () => {
    const { store, directory } = await launchSyncedDevice();

    await pushUntilCompaction(store);

    expect(directory.files.size).toBe(1);
    expect(getCloudStars(directory)).toEqual({ Canopy: 5 });
});

test('a push that fails during a compaction is retried', async () => {
    const { store, directory } = await launchSyncedDevice();
    const { deleteFile } = directory;
    jest.spyOn(directory, 'deleteFile').mockImplementationOnce(async (name) => {
        directory.setMode('refusing');
        rateTrack(store, 'Lichen', { stars: 2 });
        await sleep(PUSH_DEADLINE_MS);
        directory.setMode('online');
        await deleteFile(name);
    });

    await pushUntilCompaction(store);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getCloudStars(directory).Lichen).toBe(2);
});

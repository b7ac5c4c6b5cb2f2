import {
    createStarsEdits,
    createStarsRating,
    launchSyncedDevice,
    PUSH_DEADLINE_MS,
    rateTrack,
    syncNow,
} from '@dev/testing/sync';
import { listValues } from '@/domain/collections/shardedMap';
import { restoreBackup } from '../backup/restoreBackup';
import { selectBackup } from '../backup/selectors';
import { editRatings } from '../ratings/thunks';
import { settingsChanged } from '../settings/slice';
import { selectSyncProgress } from '../syncActivity/slice';
import { selectSyncStatus } from './selectors';

describe('with 50,000 ratings synced', () => {
    let syncedDevice: Awaited<ReturnType<typeof launchSyncedDevice>>;

    beforeAll(async () => {
        syncedDevice = await launchSyncedDevice();
        syncedDevice.store.dispatch(editRatings(createStarsEdits(50_000)));
        await jest.advanceTimersByTimeAsync(PUSH_DEADLINE_MS);
        expect(selectSyncStatus(syncedDevice.store.getState())).toBe('synced');
    });

    beforeEach(() => {
        syncedDevice.directory.requests.length = 0;
    });

    test('one more change is one upload of under 2 KB', async () => {
        const { store, directory } = syncedDevice;

        rateTrack(store, 'Canopy', { stars: 4 });
        await jest.advanceTimersByTimeAsync(PUSH_DEADLINE_MS);

        expect(directory.requests).toEqual(['writeFile']);
        expect((await directory.listFiles()).at(-1)?.size).toBeLessThan(2000);
    });

    test('an idle pull is one listing', async () => {
        await syncNow(syncedDevice.store);

        expect(syncedDevice.directory.requests).toEqual(['listFiles']);
    });
});

test('a first sync reports progress for each chunk of each phase', async () => {
    const { store, services } = await launchSyncedDevice();
    const edits = createStarsEdits(8000);
    store.dispatch(settingsChanged({ syncEnabled: false }));
    store.dispatch(editRatings(edits.slice(0, 4000)));
    services.cloud.pushFromOtherDevice(edits.slice(4000));
    const reports = new Set<string>();
    store.subscribe(() => {
        const progress = selectSyncProgress(store.getState());
        if (progress) {
            reports.add(`${progress.phase} ${progress.fraction}`);
        }
    });

    store.dispatch(settingsChanged({ syncEnabled: true }));
    await jest.advanceTimersByTimeAsync(PUSH_DEADLINE_MS);

    expect([...reports].join(', ')).toMatch(
        /^download 0, download 0\.5, download 1, (merge 0\.\d+, )+merge 1, upload 0(, upload 0\.\d+){3}$/,
    );
    expect(listValues(store.getState().ratings)).toHaveLength(8000);
});

test('a restore of many chunks lists the location once', async () => {
    const { store, directory } = await launchSyncedDevice();
    const ratings = Array.from({ length: 4000 }, (_, index) => createStarsRating(`Track ${index}`, 3));

    store.dispatch(restoreBackup({ ...selectBackup(store.getState(), 0), ratings }));
    await jest.advanceTimersByTimeAsync(PUSH_DEADLINE_MS);

    expect(selectSyncStatus(store.getState())).toBe('synced');
    expect(directory.requests.filter((method) => method === 'listFiles')).toHaveLength(1);
});

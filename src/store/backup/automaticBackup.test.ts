import { createReadableFile } from '@dev/fakes/createReadableFile';
import { editSampleBackup, encodeBackupFile, SAMPLE_BACKUP, settleTask } from '@dev/testing/backups';
import { createTestDevice, SETTLE_MS, type TestDevice } from '@dev/testing/createTestDevice';
import { importFiles } from '@dev/testing/importFiles';
import { saveTestSchedule } from '@dev/testing/schedules';
import { getStarsByTitle, getTrackByTitle, launchWithSongs } from '@dev/testing/tracks';
import { readBackup } from '@/domain/backup/readBackup';
import { listValues } from '@/domain/collections/shardedMap';
import { createTrackTarget } from '@/domain/schedules/scheduleTarget';
import type { AppStore } from '../createStore';
import { addPlaylistTracks, createPlaylist } from '../playlists/thunks';
import { setStars } from '../ratings/tapThunks';
import { selectSchedules } from '../schedules/slice';
import { getBackupPath, readAutomaticBackup } from './automaticBackups';

const TITLES = ['Canopy', 'Lichen'];

function rateCanopy(store: AppStore, stars: number): void {
    store.dispatch(setStars(getTrackByTitle(store, 'Canopy'), stars));
}

async function leaveAndReturn({ services }: TestDevice): Promise<void> {
    services.appLifecycle.setForeground(false);
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    services.appLifecycle.setForeground(true);
}

/** Creates a device with empty storage and `backups`, oldest first, as a restored phone has them. */
async function createRestoredDevice(...backups: Uint8Array[]): Promise<TestDevice> {
    const device = createTestDevice();
    device.services.musicLibrary.setSongs(TITLES.map((title) => ({ title })));
    for (const [index, bytes] of backups.entries()) {
        await device.services.fileSystem.writeFile(getBackupPath(index + 1), bytes);
    }
    return device;
}

describe('writing', () => {
    test('leaving without a change writes no backup', async () => {
        const { device, services } = await launchWithSongs(TITLES);
        await leaveAndReturn(device);
        expect(services.fileSystem.listAllPaths()).toEqual([]);
    });

    test('a change is backed up once', async () => {
        const { device, services, store } = await launchWithSongs(TITLES);
        rateCanopy(store, 4);
        await leaveAndReturn(device);
        await leaveAndReturn(device);
        expect(services.fileSystem.listAllPaths()).toEqual([getBackupPath(1)]);
    });

    test('the last three backups are kept', async () => {
        const { device, services, store } = await launchWithSongs(TITLES);
        for (let index = 0; index < 11; index++) {
            rateCanopy(store, 1 + (index % 2));
            await leaveAndReturn(device);
        }
        expect(services.fileSystem.listAllPaths()).toEqual([9, 10, 11].map(getBackupPath));
    });

    test('the backup is written while timers are stopped', async () => {
        const { services, store } = await launchWithSongs(TITLES);
        rateCanopy(store, 4);
        services.appLifecycle.setForeground(false);
        for (let microtaskCount = 0; microtaskCount < 1000; microtaskCount++) {
            await Promise.resolve();
        }
        expect(services.fileSystem.listAllPaths()).toEqual([getBackupPath(1)]);
    });

    test('a change from before a kill is backed up by the next run', async () => {
        const { device, services, store } = await launchWithSongs(TITLES);
        rateCanopy(store, 4);
        await jest.advanceTimersByTimeAsync(SETTLE_MS);
        await device.launchApp();
        await leaveAndReturn(device);
        expect(services.fileSystem.listAllPaths()).toEqual([getBackupPath(1)]);
    });

    test('a backup from a launch whose scan failed is written again with its track references', async () => {
        const { device, services, store } = await launchWithSongs(TITLES);
        const playlistId = store.dispatch(createPlaylist('Sunrise'));
        store.dispatch(addPlaylistTracks(playlistId, [getTrackByTitle(store, 'Canopy')]));
        await jest.advanceTimersByTimeAsync(SETTLE_MS);

        for (const scanMode of ['failing', 'normal'] as const) {
            services.musicLibrary.modes.scans = scanMode;
            await device.launchApp();
            await leaveAndReturn(device);
        }

        const backup = await settleTask(readAutomaticBackup(services.fileSystem, services.logger));
        expect(backup?.trackReferences).toMatchObject([{ title: 'Canopy' }]);
    });

    test('a full disk leaves the earlier backup and no partial file', async () => {
        const device = await createRestoredDevice(SAMPLE_BACKUP.bytes);
        rateCanopy(await device.launchApp(), 1);
        device.services.fileSystem.setFreeByteCount(20);
        await leaveAndReturn(device);
        expect(device.services.fileSystem.listAllPaths()).toEqual([getBackupPath(1)]);
    });
});

describe('recovery', () => {
    test('empty storage is restored from the backup', async () => {
        const device = await createRestoredDevice(SAMPLE_BACKUP.bytes);
        expect(getStarsByTitle(await device.launchApp(), 'Canopy')).toBe(5);
    });

    test('the ratings of a corrupt row are restored', async () => {
        const { device, services, store } = await launchWithSongs(TITLES);
        rateCanopy(store, 4);
        await leaveAndReturn(device);
        const [shardName] = Object.keys(store.getState().ratings);
        await services.storage.setMany({ [`ratings/${shardName}`]: '{"A0' });
        expect(getStarsByTitle(await device.launchApp(), 'Canopy')).toBe(4);
    });

    test('intact storage is not restored', async () => {
        const { device, services } = await launchWithSongs(TITLES);
        await services.fileSystem.writeFile(getBackupPath(1), SAMPLE_BACKUP.bytes);
        expect(getStarsByTitle(await device.launchApp(), 'Canopy')).toBe(0);
    });

    test('a truncated backup is skipped for the one before it', async () => {
        const device = await createRestoredDevice(SAMPLE_BACKUP.bytes, SAMPLE_BACKUP.bytes.subarray(0, 200));
        expect(getStarsByTitle(await device.launchApp(), 'Canopy')).toBe(5);
    });

    test('after a failed read, the next launch recovers', async () => {
        const device = await createRestoredDevice(SAMPLE_BACKUP.bytes);
        jest.spyOn(device.services.fileSystem, 'openFile').mockRejectedValueOnce(new Error('EIO'));
        expect(getStarsByTitle(await device.launchApp(), 'Canopy')).toBe(0);
        expect(getStarsByTitle(await device.launchApp(), 'Canopy')).toBe(5);
    });

    test('after a kill in the middle, the next launch recovers the rest', async () => {
        const sample = await readBackup(createReadableFile('sample', SAMPLE_BACKUP.bytes));
        const ratings = sample.ratings.flatMap((rating) =>
            Array.from({ length: 1500 }, (_, index) => ({ ...rating, trackId: `${rating.title}${index}` })),
        );
        const device = await createRestoredDevice(encodeBackupFile({ ...sample, ratings }));
        const { setMany } = device.services.storage;
        const writeSpy = jest.spyOn(device.services.storage, 'setMany').mockImplementation((rows) => {
            if (Object.keys(rows).some((key) => key.startsWith('ratings/'))) {
                device.killApp();
            }
            return setMany(rows);
        });
        await device.launchApp();
        writeSpy.mockRestore();

        const store = await device.launchApp();

        expect(listValues(store.getState().ratings)).toHaveLength(3000);
    });

    test('no backup is written while a recovery is pending', async () => {
        const device = await createRestoredDevice(editSampleBackup('"version":1', '"version":2'));
        rateCanopy(await device.launchApp(), 1);
        await leaveAndReturn(device);
        expect(device.services.fileSystem.listAllPaths()).toEqual([getBackupPath(1)]);
    });

    test("the scan points a recovered playlist at this phone's tracks", async () => {
        const store = await (await createRestoredDevice(SAMPLE_BACKUP.bytes)).launchApp();
        const expectedIds = ['Lichen', 'Canopy'].map((title) => getTrackByTitle(store, title).id);
        expect(store.getState().playlistTracks.sunrise).toEqual(expectedIds);
    });

    test('a recovered schedule stays on until its imported file is adopted', async () => {
        const { device, services, store } = await launchWithSongs(TITLES);
        await importFiles(device, store, ['audio/no_tags.mp3']);
        saveTestSchedule(store, createTrackTarget(getTrackByTitle(store, 'no_tags')));
        await leaveAndReturn(device);
        device.killApp();
        await services.storage.removeMany(await services.storage.getAllKeys());

        const recoveredStore = await device.launchApp();

        expect(selectSchedules(recoveredStore.getState())).toMatchObject([{ enabled: true }]);
    });

    test('a recovered schedule stays on when its track has another id', async () => {
        const store = await (await createRestoredDevice(SAMPLE_BACKUP.bytes)).launchApp();
        expect(selectSchedules(store.getState())).toMatchObject([
            { enabled: true, targetId: getTrackByTitle(store, 'Canopy').id },
        ]);
    });
});

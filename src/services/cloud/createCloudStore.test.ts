import { createFakeSyncDirectory } from '@dev/fakes/createFakeSyncDirectory';
import { describeSyncDirectory } from '@dev/testing/describeSyncDirectory';
import { createStarsRating, getCloudStars } from '@dev/testing/sync';
import {
    COMPACTION_FILE_COUNT,
    MAX_SMALL_FILE_RECORD_COUNT,
    type SyncCursor,
} from '@/domain/sync/syncCursor';
import { SyncError } from '@/domain/sync/SyncError';
import { encodeSyncFiles, MAX_SYNC_FILE_SIZE } from '@/domain/sync/syncFile';
import { createCloudStore } from './createCloudStore';
import type { SyncDirectory } from './SyncDirectory';

const BAD_FILE_NAME = 'tablet-000000000000.json';
const VALID_TEXT = encodeSyncFiles([createStarsRating('Lichen', 1)], 'tablet')[0]?.text ?? '';

function openPhoneStore() {
    const directory = createFakeSyncDirectory();
    return { directory, cloudStore: createCloudStore(directory, 'phone') };
}

/** Pushes enough files for a compaction, and returns the cursor that holds them. */
async function pushSmallFiles(directory: SyncDirectory, deviceId: string): Promise<SyncCursor> {
    const cloudStore = createCloudStore(directory, deviceId);
    for (let index = 0; index < COMPACTION_FILE_COUNT; index++) {
        await cloudStore.pushRatings([createStarsRating('Canopy', (index % 5) + 1, 5000 + index)]);
    }
    return (await cloudStore.pullRatings([])).cursorChange.addedEntries;
}

describeSyncDirectory('the fake', async () => createFakeSyncDirectory());

describe('pullRatings', () => {
    test.each([
        ['malformed', () => VALID_TEXT.slice(0, -1)],
        ['oversized', () => VALID_TEXT.padEnd(MAX_SYNC_FILE_SIZE + 1)],
        ['newerVersion', () => VALID_TEXT.replace('"version":1', '"version":2')],
    ])('a %s file yields no rating and blocks no other file', async (status, createText) => {
        const { directory, cloudStore } = openPhoneStore();
        directory.files.set(BAD_FILE_NAME, createText());
        await cloudStore.pushRatings([createStarsRating('Canopy', 4)]);

        const { ratings, cursorChange } = await cloudStore.pullRatings([]);

        expect([...ratings.values()]).toMatchObject([{ title: 'Canopy' }]);
        expect(cursorChange.addedEntries).toMatchObject([{ status }, { status: 'valid' }]);
    });

    test('a file of exactly the size limit is read', async () => {
        const { directory, cloudStore } = openPhoneStore();
        directory.files.set(BAD_FILE_NAME, VALID_TEXT.padEnd(MAX_SYNC_FILE_SIZE));

        expect((await cloudStore.pullRatings([])).ratings.size).toBe(1);
    });

    test('an oversized file is not downloaded', async () => {
        const { directory, cloudStore } = openPhoneStore();
        directory.files.set(BAD_FILE_NAME, VALID_TEXT.padEnd(MAX_SYNC_FILE_SIZE + 1));

        await cloudStore.pullRatings([]);

        expect(directory.requests).toEqual(['listFiles']);
    });

    test('a truncated file is read again once its size changes', async () => {
        const { directory, cloudStore } = openPhoneStore();
        directory.files.set(BAD_FILE_NAME, VALID_TEXT.slice(0, 50));
        const { cursorChange } = await cloudStore.pullRatings([]);

        directory.files.set(BAD_FILE_NAME, VALID_TEXT);

        expect((await cloudStore.pullRatings(cursorChange.addedEntries)).ratings.size).toBe(1);
    });

    test.each([
        ['a partial download', VALID_TEXT.slice(0, 50)],
        ['a login page', '<html>Log in</html>'],
    ])('an intact file that arrived as %s is read again', async (_name, receivedText) => {
        const { directory, cloudStore } = openPhoneStore();
        directory.files.set(BAD_FILE_NAME, VALID_TEXT);
        jest.spyOn(directory, 'readFile').mockResolvedValueOnce(receivedText);
        const { cursorChange } = await cloudStore.pullRatings([]);

        expect((await cloudStore.pullRatings(cursorChange.addedEntries)).ratings.size).toBe(1);
    });

    test('a malformed file is not read again while its size stays', async () => {
        const { directory, cloudStore } = openPhoneStore();
        directory.files.set(BAD_FILE_NAME, '{"title":"夜');
        const { cursorChange } = await cloudStore.pullRatings([]);

        await cloudStore.pullRatings(cursorChange.addedEntries);

        expect(directory.requests).toEqual(['listFiles', 'readFile', 'listFiles']);
    });

    test('a file that the server refuses blocks no other and stays out of the cursor', async () => {
        const { directory, cloudStore } = openPhoneStore();
        directory.files.set(BAD_FILE_NAME, VALID_TEXT);
        const { addedEntries } = await cloudStore.pushRatings([createStarsRating('Canopy', 4)]);
        jest.spyOn(directory, 'readFile').mockRejectedValueOnce(new SyncError('refused', '423 Locked'));

        const { cursorChange } = await cloudStore.pullRatings([]);

        expect(cursorChange.addedEntries).toEqual(addedEntries);
    });
});

describe('compactFiles', () => {
    test('small files become one with the latest values', async () => {
        const { directory, cloudStore } = openPhoneStore();

        await cloudStore.compactFiles(await pushSmallFiles(directory, 'phone'));

        expect(directory.files.size).toBe(1);
        expect(getCloudStars(directory)).toEqual({ Canopy: 5 });
    });

    test("another device's files are left alone", async () => {
        const { directory, cloudStore } = openPhoneStore();

        await cloudStore.compactFiles(await pushSmallFiles(directory, 'tablet'));

        expect(directory.files.size).toBe(COMPACTION_FILE_COUNT);
    });

    test('nothing is deleted if the new file does not read back', async () => {
        const { directory, cloudStore } = openPhoneStore();
        const cursor = await pushSmallFiles(directory, 'phone');
        directory.writeFile = async (name, text) => void directory.files.set(name, text.slice(0, 50));

        await expect(cloudStore.compactFiles(cursor)).rejects.toThrow('differs');

        expect(directory.requests).not.toContain('deleteFile');
    });
});

describe('with a provider that reports no sizes', () => {
    function openStoreWithoutSizes() {
        const { directory, cloudStore } = openPhoneStore();
        directory.listFiles = async () => Array.from(directory.files.keys(), (name) => ({ name, size: 0 }));
        return { directory, cloudStore };
    }

    test.each([
        [MAX_SMALL_FILE_RECORD_COUNT, 1],
        [MAX_SMALL_FILE_RECORD_COUNT + 1, COMPACTION_FILE_COUNT],
    ])('compacting files of %d records leaves %d', async (recordCount, expectedFileCount) => {
        const { directory, cloudStore } = openStoreWithoutSizes();
        const ratings = Array.from({ length: recordCount }, (_, index) =>
            createStarsRating(`Track ${index}`, 3),
        );
        for (let index = 0; index < COMPACTION_FILE_COUNT; index++) {
            await cloudStore.pushRatings(ratings);
        }
        const { cursorChange } = await cloudStore.pullRatings([]);

        await cloudStore.compactFiles(cursorChange.addedEntries);

        expect(directory.files.size).toBe(expectedFileCount);
    });

    test('a file that was still empty is read again', async () => {
        const { directory, cloudStore } = openStoreWithoutSizes();
        directory.files.set(BAD_FILE_NAME, '');
        const { cursorChange } = await cloudStore.pullRatings([]);

        directory.files.set(BAD_FILE_NAME, VALID_TEXT);

        expect((await cloudStore.pullRatings(cursorChange.addedEntries)).ratings.size).toBe(1);
    });
});

describe('getStatus', () => {
    test('a working location is available and keeps no probe file', async () => {
        const { directory, cloudStore } = openPhoneStore();

        expect(await cloudStore.getStatus()).toBe('available');
        expect(directory.files.size).toBe(0);
    });

    test('a location that can be listed but not written reports why', async () => {
        const { directory, cloudStore } = openPhoneStore();
        directory.setMode('full');

        expect(await cloudStore.getStatus()).toBe('quotaExceeded');
    });
});

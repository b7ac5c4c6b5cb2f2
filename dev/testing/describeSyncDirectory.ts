import { COMPACTION_FILE_COUNT, type CursorEntry } from '@/domain/sync/syncCursor';
import { createCloudStore } from '@/services/cloud/createCloudStore';
import type { SyncDirectory } from '@/services/cloud/SyncDirectory';
import { createStarsRating } from './sync';

/** The contract of `SyncDirectory`. `createDirectory` returns an empty directory for each test. */
export function describeSyncDirectory(name: string, createDirectory: () => Promise<SyncDirectory>): void {
    describe(`${name} as a SyncDirectory`, () => {
        let directory: SyncDirectory;

        beforeEach(async () => {
            directory = await createDirectory();
        });

        test('an empty directory lists no file', async () => {
            expect(await directory.listFiles()).toEqual([]);
        });

        test('a written file reads back unchanged', async () => {
            await directory.writeFile('a.json', '"Café 夜 🎵"');

            expect(await directory.readFile('a.json')).toBe('"Café 夜 🎵"');
        });

        test('a listing gives the size in bytes', async () => {
            await directory.writeFile('a.json', '夜');

            expect(await directory.listFiles()).toEqual([{ name: 'a.json', size: 3 }]);
        });

        test('a name with URL syntax stays a name', async () => {
            await directory.writeFile('a (1) & 100% #2?.json', '{}');

            expect(await directory.listFiles()).toEqual([{ name: 'a (1) & 100% #2?.json', size: 2 }]);
        });

        test('a missing file reads as null', async () => {
            expect(await directory.readFile('missing.json')).toBeNull();
        });

        test('a deleted file is no longer listed', async () => {
            await directory.writeFile('a.json', '{}');

            await directory.deleteFile('a.json');

            expect(await directory.listFiles()).toEqual([]);
        });

        test('deleting a missing file succeeds', async () => {
            await expect(directory.deleteFile('missing.json')).resolves.toBeUndefined();
        });

        test('another device pulls every rating from one compacted file', async () => {
            const cloudStore = createCloudStore(directory, 'phone');
            const cursor: CursorEntry[] = [];
            for (let index = 0; index < COMPACTION_FILE_COUNT; index++) {
                const change = await cloudStore.pushRatings([createStarsRating(`Señal ${index}`, 4)]);
                cursor.push(...change.addedEntries);
            }
            await cloudStore.compactFiles(cursor);

            const { ratings, cursorChange } = await createCloudStore(directory, 'tablet').pullRatings([]);

            expect(ratings.size).toBe(COMPACTION_FILE_COUNT);
            expect(cursorChange.addedEntries).toHaveLength(1);
        });
    });
}

import { createTestDevice } from '@dev/testing/createTestDevice';
import { importFiles } from '@dev/testing/importFiles';
import { waitForRescan } from '@dev/testing/libraryEvents';
import { getStarsByTitle, getTrackByTitle } from '@dev/testing/tracks';
import { createRating } from '@/domain/ratings/rating';
import { setStars } from '../ratings/tapThunks';
import { applyRatings } from '../ratings/thunks';
import { flushStorage } from '../storage/thunks';
import { deleteImportedTrack } from './thunks';

/** On Android it has the rating key of the file no_tags.mp3. */
const LIBRARY_SONG = { title: 'no_tags', artist: null, durationMs: 2000 };

async function launchWithFile() {
    const device = createTestDevice('android');
    const store = await device.launchApp();
    await importFiles(device, store, ['audio/no_tags.mp3']);
    return { device, store, file: getTrackByTitle(store, 'no_tags'), library: device.services.musicLibrary };
}

test.each(['slow', 'failing'] as const)(
    'deleting a file during a %s scan keeps the rating that a library song shares',
    async (scanMode) => {
        const { device, store, file, library } = await launchWithFile();
        store.dispatch(setStars(file, 4));
        await store.dispatch(flushStorage());
        library.setSongs([LIBRARY_SONG]);
        library.modes.scans = scanMode;

        await (await device.launchApp()).dispatch(deleteImportedTrack(file));

        library.modes.scans = 'normal';
        expect(getStarsByTitle(await device.launchApp(), 'no_tags')).toBe(4);
    },
);

test("a library song can be rated although a deleted file's tombstone is ahead of the clock", async () => {
    const { store, file, library } = await launchWithFile();
    const fastClockVersion = { updatedAt: Date.now() + 3_600_000, deviceId: 'otherdevice' };
    store.dispatch(
        applyRatings([createRating({ target: file, values: { stars: 2 } }, fastClockVersion)], 'sync'),
    );
    await store.dispatch(deleteImportedTrack(file));
    library.setSongs([LIBRARY_SONG]);
    await waitForRescan();

    store.dispatch(setStars(getTrackByTitle(store, 'no_tags'), 5));

    expect(getStarsByTitle(store, 'no_tags')).toBe(5);
});

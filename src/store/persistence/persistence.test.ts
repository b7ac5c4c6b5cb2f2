import { SETTLE_MS } from '@dev/testing/createTestDevice';
import { readAllRows } from '@dev/testing/storage';
import { getStarsByTitle, getTrackByTitle, launchWithSongs, playAllTracks } from '@dev/testing/tracks';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { playTracks } from '../queue/thunks';
import { selectShownRating } from '../ratings/selectors';
import { setStars } from '../ratings/tapThunks';
import { flushStorage } from '../storage/thunks';
import { WRITE_RETRY_DELAY_MS } from './createRowWriter';
import type { Migration } from './migrations';

const TITLES = Array.from({ length: 600 }, (_, index) => `Song ${index}`);

async function launchWithRating() {
    const { device, services, store } = await launchWithSongs(['Canopy', 'Lichen']);
    store.dispatch(setStars(getTrackByTitle(store, 'Canopy'), 4));
    await store.dispatch(flushStorage());
    return { device, store, storage: services.storage };
}

async function corruptRatingRow(storage: KeyValueStorage, title: string) {
    const rows = Object.entries(await readAllRows(storage));
    const [key] = rows.find(([rowKey, text]) => rowKey.startsWith('ratings/') && text?.includes(title)) ?? [];
    if (key === undefined) {
        throw new Error(`No rating row has the title ${title}`);
    }
    await storage.setMany({ [key]: '{"trunc' });
}

test('a rating is stored without waiting for a timer', async () => {
    const { device, store } = await launchWithSongs(['Canopy']);

    store.dispatch(setStars(getTrackByTitle(store, 'Canopy'), 5));
    await Promise.resolve();

    expect(getStarsByTitle(await device.launchApp(), 'Canopy')).toBe(5);
});

test('a launch that changes nothing writes nothing', async () => {
    const { device, storage } = await launchWithRating();
    const setMany = jest.spyOn(storage, 'setMany');

    await device.launchApp();

    expect(setMany).not.toHaveBeenCalled();
});

describe('reading', () => {
    test('a failed read changes no row', async () => {
        const { device, storage } = await launchWithRating();
        const expectedRows = await readAllRows(storage);
        storage.faults.failsReads = true;

        const store = await device.launchApp();
        await jest.advanceTimersByTimeAsync(60_000);

        storage.faults.failsReads = false;
        expect(store.getState().storage.status).toBe('unreadable');
        expect(await readAllRows(storage)).toEqual(expectedRows);
    });

    test('a read that takes a minute still loads the ratings', async () => {
        const { device, storage } = await launchWithRating();
        storage.faults.readDelayMs = 60_000;

        const store = await device.launchApp();
        await jest.advanceTimersByTimeAsync(300_000);

        expect(getStarsByTitle(store, 'Canopy')).toBe(4);
    });

    test('a corrupt row is kept under another key', async () => {
        const { device, storage } = await launchWithRating();
        await corruptRatingRow(storage, 'Canopy');

        await device.launchApp();

        const corruptRows = Object.entries(await readAllRows(storage)).filter(
            ([, text]) => text === '{"trunc',
        );
        expect(corruptRows).toEqual([[expect.stringMatching(/^corrupt\//), '{"trunc']]);
    });

    test('a corrupt row does not affect the ratings of other rows', async () => {
        const { device, store, storage } = await launchWithRating();
        store.dispatch(setStars(getTrackByTitle(store, 'Lichen'), 2));
        await store.dispatch(flushStorage());
        await corruptRatingRow(storage, 'Lichen');

        expect(getStarsByTitle(await device.launchApp(), 'Canopy')).toBe(4);
    });
});

describe('a corrupt row', () => {
    test('does not keep the app from starting on a full disk', async () => {
        const { device, storage } = await launchWithRating();
        await storage.setMany({ 'queue/currentIndex': '' });
        storage.faults.failsWrites = true;

        expect(getStarsByTitle(await device.launchApp(), 'Canopy')).toBe(4);
    });

    test('stays in place until its copy is written', async () => {
        const { device, storage } = await launchWithRating();
        await corruptRatingRow(storage, 'Canopy');
        const expectedRows = await readAllRows(storage);
        jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('SQLITE_FULL'));

        await device.launchApp();

        expect(await readAllRows(storage)).toEqual(expectedRows);
    });

    test.each(['ratings/%E0', 'settings/deviceId/0', 'queue/trackIds/x', 'ratings'])(
        'with the malformed key %s does not keep the app from starting',
        async (key) => {
            const { device, storage } = await launchWithRating();
            await storage.setMany({ [key]: '[]' });

            expect(getStarsByTitle(await device.launchApp(), 'Canopy')).toBe(4);
        },
    );
});

describe('a row above the 2 MB that Android can read', () => {
    const LONG_ALBUM = 'x🎵'.repeat(1_000_000);

    async function launchWithLongRow() {
        const { device, store } = await launchWithRating();
        const target = { ...getTrackByTitle(store, 'Lichen'), album: LONG_ALBUM };
        store.dispatch(setStars(target, 2));
        await store.dispatch(flushStorage());
        return { device, store: await device.launchApp() };
    }

    test('is read back', async () => {
        const { store } = await launchWithLongRow();

        const rating = selectShownRating(store.getState(), getTrackByTitle(store, 'Lichen').ratingKey);
        expect(rating?.album === LONG_ALBUM).toBe(true);
    });

    test('can be replaced by a short one', async () => {
        const { device, store } = await launchWithLongRow();

        store.dispatch(setStars(getTrackByTitle(store, 'Lichen'), 3));
        await store.dispatch(flushStorage());

        expect(getStarsByTitle(await device.launchApp(), 'Lichen')).toBe(3);
    });
});

describe('long lists', () => {
    async function launchWithLongQueue() {
        const { device, services, store } = await launchWithSongs(TITLES);
        playAllTracks(store);
        await store.dispatch(flushStorage());
        return { device, store, storage: services.storage };
    }

    test('a list that replaces one with a corrupt chunk gains none of its items', async () => {
        const { device, storage } = await launchWithLongQueue();
        await storage.setMany({ 'queue/trackIds/1': '["trunc' });
        const store = await device.launchApp();

        store.dispatch(playTracks([getTrackByTitle(store, 'Song 1')], { sourceName: null }));
        await store.dispatch(flushStorage());

        expect((await device.launchApp()).getState().queue.trackIds).toHaveLength(1);
    });

    test('a shortened list stays short if removing its old chunks fails', async () => {
        const { device, store, storage } = await launchWithLongQueue();
        jest.spyOn(storage, 'removeMany').mockRejectedValue(new Error('SQLITE_IOERR'));

        store.dispatch(playTracks([getTrackByTitle(store, 'Song 1')], { sourceName: null }));
        await store.dispatch(flushStorage());

        expect((await device.launchApp()).getState().queue.trackIds).toHaveLength(1);
    });

    test('the next launch removes the old chunks that a kill left behind', async () => {
        const { device, store, storage } = await launchWithLongQueue();
        jest.spyOn(storage, 'removeMany').mockReturnValueOnce(new Promise(() => undefined));
        store.dispatch(playTracks([getTrackByTitle(store, 'Song 1')], { sourceName: null }));
        await jest.advanceTimersByTimeAsync(SETTLE_MS);

        await device.launchApp();

        expect(await storage.getAllKeys()).not.toContain('queue/trackIds/1');
    });
});

describe('migrating', () => {
    const enableAutoplay: Migration = (state) => ({
        ...state,
        settings: { ...state.settings, autoplay: 'resume' },
    });
    const failMigration: Migration = () => {
        throw new Error('Migration failed');
    };

    test('a migration runs once, and its result is stored', async () => {
        const { device } = await launchWithRating();
        await device.launchApp([enableAutoplay]);

        const store = await device.launchApp([failMigration]);

        expect(store.getState().settings.autoplay).toBe('resume');
    });

    test.each(['', '1', '9'])('the value %p in the version row does not change the version', async (text) => {
        const { device, storage } = await launchWithRating();
        await device.launchApp([enableAutoplay]);
        await storage.setMany({ 'version/2': text });

        expect(getStarsByTitle(await device.launchApp([failMigration]), 'Canopy')).toBe(4);
    });

    test('a failed migration changes no row', async () => {
        const { device, storage } = await launchWithRating();
        const expectedRows = await readAllRows(storage);

        const store = await device.launchApp([failMigration]);

        expect(store.getState().storage.status).toBe('unreadable');
        expect(await readAllRows(storage)).toEqual(expectedRows);
    });

    test('storage of a newer version is not opened', async () => {
        const { device } = await launchWithRating();
        await device.launchApp([enableAutoplay]);

        expect((await device.launchApp()).getState().storage.status).toBe('newerVersion');
    });
});

describe('writing', () => {
    test('a failed write is not reported as stored', async () => {
        const { store, storage } = await launchWithRating();
        storage.faults.failsWrites = true;

        store.dispatch(setStars(getTrackByTitle(store, 'Lichen'), 2));

        expect(await store.dispatch(flushStorage())).toBe(false);
    });

    test('a failed write is retried', async () => {
        const { device, store, storage } = await launchWithRating();
        storage.faults.failsWrites = true;
        store.dispatch(setStars(getTrackByTitle(store, 'Lichen'), 2));
        await jest.advanceTimersByTimeAsync(SETTLE_MS);

        storage.faults.failsWrites = false;
        await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

        expect(getStarsByTitle(await device.launchApp(), 'Lichen')).toBe(2);
    });
});

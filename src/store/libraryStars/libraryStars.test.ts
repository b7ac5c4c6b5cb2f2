import { createTestDevice, SETTLE_MS } from '@dev/testing/createTestDevice';
import { waitForRescan } from '@dev/testing/libraryEvents';
import { corruptRows } from '@dev/testing/storage';
import { getStarsByTitle, getTrackByTitle } from '@dev/testing/tracks';
import {
    createRating,
    INITIAL_UPDATED_AT,
    type RatingOrigin,
    type RatingValues,
} from '@/domain/ratings/rating';
import type { Settings } from '@/domain/settings/settings';
import { selectShownRating } from '../ratings/selectors';
import { applyRatings, editRatings } from '../ratings/thunks';
import { settingsChanged } from '../settings/slice';

/** Launches with `settings`, on a library whose only song has `libraryStars`. */
async function launchWithRatedSong(libraryStars: number, settings: Partial<Settings> = {}) {
    const device = createTestDevice();
    const { musicLibrary } = device.services;
    const store = await device.launchApp();
    store.dispatch(settingsChanged(settings));

    function rateInLibrary(stars: number): Promise<void> {
        musicLibrary.setSongs([{ title: 'Canopy', stars }]);
        return waitForRescan();
    }
    await rateInLibrary(libraryStars);
    const target = getTrackByTitle(store, 'Canopy');

    return {
        device,
        musicLibrary,
        store,
        target,
        rateInLibrary,
        rateInStarling(values: Partial<RatingValues>, origin?: RatingOrigin): Promise<void> {
            store.dispatch(editRatings([{ target, values }], origin));
            return jest.advanceTimersByTimeAsync(SETTLE_MS);
        },
        getRating: () => selectShownRating(store.getState(), target.ratingKey),
        getLibraryStars: () => musicLibrary.getSongs()[0]?.stars,
    };
}

describe('with the library as the rating source', () => {
    test('a rating that the library already has is an initial value', async () => {
        const app = await launchWithRatedSong(3);

        expect(app.getRating()).toMatchObject({ stars: 3, updatedAt: INITIAL_UPDATED_AT });
    });

    test('a rating that a corrupt row lost is read from the library again', async () => {
        const { device } = await launchWithRatedSong(3);
        await corruptRows(device, 'ratings/');

        expect(getStarsByTitle(await device.launchApp(), 'Canopy')).toBe(3);
    });

    test('an unrated song gets no record', async () => {
        expect((await launchWithRatedSong(0)).getRating()).toBeUndefined();
    });

    test.each([0, 3])('a change in the library from %i stars applies as a new change', async (stars) => {
        const app = await launchWithRatedSong(stars);
        const changedAt = Date.now();

        await app.rateInLibrary(5);

        expect(app.getRating()?.stars).toBe(5);
        expect(app.getRating()?.updatedAt).toBeGreaterThanOrEqual(changedAt);
    });

    test("a change in the library does not replace the user's own change", async () => {
        const app = await launchWithRatedSong(3);
        await app.rateInStarling({ stars: 1 });

        await app.rateInLibrary(5);

        expect(app.getRating()?.stars).toBe(1);
    });

    test("a change made while the app was closed does not replace another device's rating", async () => {
        const { device, musicLibrary, store, target } = await launchWithRatedSong(3);
        const edit = { target: { ...target, ratingKey: 'B000000000000001' }, values: { stars: 1 } };
        store.dispatch(
            applyRatings([createRating(edit, { updatedAt: Date.now(), deviceId: 'tablet' })], 'sync'),
        );
        await jest.advanceTimersByTimeAsync(SETTLE_MS);
        device.killApp();

        musicLibrary.setSongs([{ title: 'Canopy', stars: 5 }]);

        expect(getStarsByTitle(await device.launchApp(), 'Canopy')).toBe(1);
    });

    test('clearing the rating in the library keeps it in Starling', async () => {
        const app = await launchWithRatedSong(3);

        await app.rateInLibrary(0);

        expect(app.getRating()?.stars).toBe(3);
    });

    test('a rating cleared in Starling stays cleared after a restart', async () => {
        const app = await launchWithRatedSong(3);

        await app.rateInStarling({ stars: 0 });

        expect(getStarsByTitle(await app.device.launchApp(), 'Canopy')).toBe(0);
    });
});

describe('with Starling as the rating source', () => {
    test("the library's ratings are ignored", async () => {
        expect((await launchWithRatedSong(3, { ratingSource: 'starling' })).getRating()).toBeUndefined();
    });

    test("switching to the library takes the library's ratings", async () => {
        const app = await launchWithRatedSong(3, { ratingSource: 'starling' });

        app.store.dispatch(settingsChanged({ ratingSource: 'library' }));
        await jest.advanceTimersByTimeAsync(SETTLE_MS);

        expect(app.getRating()?.stars).toBe(3);
    });
});

describe('"Write ratings to library"', () => {
    const launchWithWriteBack = () => launchWithRatedSong(3, { writeToLibrary: true });

    test('is off by default', async () => {
        const app = await launchWithRatedSong(3);

        await app.rateInStarling({ stars: 5 });

        expect(app.getLibraryStars()).toBe(3);
    });

    test.each(['phone', 'widget', 'watch'] as const)('writes a change from the %s', async (origin) => {
        const app = await launchWithWriteBack();

        await app.rateInStarling({ stars: 5 }, origin);

        expect(app.getLibraryStars()).toBe(5);
    });

    test.each(['sync', 'import', 'restore', 'tags'] as const)(
        'does not write a value from %s',
        async (origin) => {
            const app = await launchWithWriteBack();

            await app.rateInStarling({ stars: 5 }, origin);

            expect(app.getLibraryStars()).toBe(3);
        },
    );

    test("leaves the library's stars when only the heart changes", async () => {
        const app = await launchWithRatedSong(3, { writeToLibrary: true, ratingSource: 'starling' });

        await app.rateInStarling({ love: 'love' });

        expect(app.getLibraryStars()).toBe(3);
    });

    test('does not echo as a change from the library', async () => {
        const app = await launchWithWriteBack();
        await app.rateInStarling({ stars: 5 });
        const writtenRating = app.getRating();

        await waitForRescan();

        expect(app.getRating()).toBe(writtenRating);
    });

    test('is not reverted by a scan that began before the change', async () => {
        const app = await launchWithWriteBack();
        app.musicLibrary.modes.scans = 'slow';
        await app.rateInLibrary(3);

        await app.rateInStarling({ stars: 5 });
        await waitForRescan();

        expect([app.getRating()?.stars, app.getLibraryStars()]).toEqual([5, 5]);
    });

    test('does not bring back an undone value after a kill', async () => {
        const { device, musicLibrary, store, target } = await launchWithWriteBack();
        const { writeStars } = musicLibrary;
        jest.spyOn(musicLibrary, 'writeStars').mockImplementationOnce(async (persistentId, stars) => {
            await writeStars(persistentId, stars);
            setTimeout(device.killApp, 1);
            return new Promise(() => undefined);
        });

        store.dispatch(editRatings([{ target, values: { stars: 5 } }]));
        store.dispatch(editRatings([{ target, values: { stars: 3 } }]));
        await jest.advanceTimersByTimeAsync(SETTLE_MS);

        expect(getStarsByTitle(await device.launchApp(), 'Canopy')).toBe(3);
    });

    test('lets a later change in the library apply', async () => {
        const app = await launchWithWriteBack();
        await app.rateInStarling({ stars: 5 });

        await app.rateInLibrary(2);

        expect(app.getRating()?.stars).toBe(2);
    });
});

import { SETTLE_MS } from '@dev/testing/createTestDevice';
import { getStarsByTitle, getTrackByTitle, launchWithSongs } from '@dev/testing/tracks';
import { createRating, type RatingTarget, type RatingValues } from '@/domain/ratings/rating';
import { selectShownRating, selectVisibleLove } from './selectors';
import { setStars } from './tapThunks';
import { applyInitialRatings, applyRatings, deleteRating } from './thunks';

const HOUR_MS = 3_600_000;

async function launchWithTrack() {
    const { store } = await launchWithSongs(['Canopy']);
    return { store, track: getTrackByTitle(store, 'Canopy') };
}

function receiveRating(target: RatingTarget, values: Partial<RatingValues>, updatedAt = Date.now()) {
    return applyRatings([createRating({ target, values }, { updatedAt, deviceId: 'tablet' })], 'sync');
}

test('a tap overrides a rating from a device with a fast clock', async () => {
    const { store, track } = await launchWithTrack();
    store.dispatch(receiveRating(track, { stars: 5 }, Date.now() + HOUR_MS));

    store.dispatch(setStars(track, 2));

    expect(getStarsByTitle(store, 'Canopy')).toBe(2);
});

describe('with sync off', () => {
    test('a stored dislike is hidden', async () => {
        const { store, track } = await launchWithTrack();

        store.dispatch(receiveRating(track, { love: 'dislike' }));

        expect(selectVisibleLove(store.getState(), track.ratingKey)).toBe('none');
    });

    test('setting stars keeps a stored dislike', async () => {
        const { store, track } = await launchWithTrack();
        store.dispatch(receiveRating(track, { love: 'dislike' }));

        store.dispatch(setStars(track, 3));

        expect(selectShownRating(store.getState(), track.ratingKey)?.love).toBe('dislike');
    });
});

describe('an initial value', () => {
    test('rates a track that was never rated', async () => {
        const { store, track } = await launchWithTrack();

        store.dispatch(applyInitialRatings([{ target: track, values: { stars: 3 } }], 'tags'));

        expect(selectShownRating(store.getState(), track.ratingKey)).toMatchObject({
            stars: 3,
            updatedAt: 1,
        });
    });

    test('does not replace a rating that the user cleared', async () => {
        const { store, track } = await launchWithTrack();
        store.dispatch(setStars(track, 4));
        store.dispatch(setStars(track, 0));

        store.dispatch(applyInitialRatings([{ target: track, values: { stars: 3 } }], 'tags'));

        expect(getStarsByTitle(store, 'Canopy')).toBe(0);
    });
});

describe("a record under another device's key", () => {
    test('shows on the matching local track', async () => {
        const { store, track } = await launchWithTrack();

        store.dispatch(receiveRating({ ...track, ratingKey: 'FOREIGN' }, { stars: 5 }));
        await jest.advanceTimersByTimeAsync(SETTLE_MS);

        expect(getStarsByTitle(store, 'Canopy')).toBe(5);
    });

    test('loses to a later tap, even if its clock is ahead', async () => {
        const { store, track } = await launchWithTrack();
        store.dispatch(receiveRating({ ...track, ratingKey: 'FOREIGN' }, { stars: 5 }, Date.now() + HOUR_MS));
        await jest.advanceTimersByTimeAsync(SETTLE_MS);

        store.dispatch(setStars(track, 1));

        expect(getStarsByTitle(store, 'Canopy')).toBe(1);
    });
});

describe('a tombstone', () => {
    test('keeps an older cloud record from returning', async () => {
        const { store, track } = await launchWithTrack();
        store.dispatch(deleteRating(track.ratingKey));

        store.dispatch(receiveRating(track, { stars: 5 }, Date.now() - HOUR_MS));

        expect(getStarsByTitle(store, 'Canopy')).toBe(0);
    });

    test('admits a newer cloud record', async () => {
        const { store, track } = await launchWithTrack();
        store.dispatch(deleteRating(track.ratingKey));

        store.dispatch(receiveRating(track, { stars: 5 }, Date.now() + HOUR_MS));

        expect(getStarsByTitle(store, 'Canopy')).toBe(5);
    });
});

import { createRatingEvent } from '@dev/fakes/createFakeCompanion';
import { createTestDevice, SETTLE_MS, type TestDevice } from '@dev/testing/createTestDevice';
import { storeImportedTracks } from '@dev/testing/importFiles';
import {
    createTestTrack,
    getStarsByTitle,
    getTrackByTitle,
    launchWithSongs,
    playAllTracks,
} from '@dev/testing/tracks';
import type { RatingEvent } from '@/domain/companion/ratingEvent';
import type { AppStore } from '../createStore';
import { deleteImportedTrack } from '../importedTracks/thunks';
import { skipToNext } from '../playback/thunks';
import { selectShownRating } from '../ratings/selectors';
import { setStars } from '../ratings/tapThunks';
import { selectCompanionTrack } from './selectors';

let device: TestDevice;
let services: TestDevice['services'];
let store: AppStore;

beforeEach(async () => {
    ({ device, services, store } = await launchWithSongs(['First', 'Second'], createTestDevice()));
    playAllTracks(store);
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
});

/** Builds the event of a tap that happens now. */
function createEvent(values: RatingEvent['values'], title = 'First'): RatingEvent {
    return createRatingEvent(selectCompanionTrack(store.getState(), getTrackByTitle(store, title)), values);
}

async function deliverEvent(event: RatingEvent): Promise<void> {
    services.companion.sendEvent(event);
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
}

function getRating({ target }: RatingEvent) {
    return selectShownRating(store.getState(), target.ratingKey);
}

describe('the conflict rule', () => {
    test('an event keeps the timestamp of its tap', async () => {
        const event = createEvent({ stars: 4 });
        await jest.advanceTimersByTimeAsync(5000);

        await deliverEvent(event);

        expect(getRating(event)).toMatchObject({ stars: 4, updatedAt: event.updatedAt });
    });

    test('a duplicated event changes nothing', async () => {
        const event = createEvent({ love: 'love' });
        await deliverEvent(event);
        const { ratings } = store.getState();

        await deliverEvent(event);

        expect(store.getState().ratings).toBe(ratings);
    });

    test('the later tap wins when events arrive out of order', async () => {
        const earlierEvent = createEvent({ stars: 2 });
        await jest.advanceTimersByTimeAsync(1000);

        await deliverEvent(createEvent({ stars: 1 }));
        await deliverEvent(earlierEvent);

        expect(getStarsByTitle(store, 'First')).toBe(1);
    });

    test('an event older than the stored rating loses', async () => {
        const event = createEvent({ stars: 5 });
        await jest.advanceTimersByTimeAsync(1000);
        store.dispatch(setStars(event.target, 3));

        await deliverEvent(event);

        expect(getStarsByTitle(store, 'First')).toBe(3);
    });

    test('a star event and a heart event both survive', async () => {
        const starEvent = createEvent({ stars: 4 });
        await jest.advanceTimersByTimeAsync(1000);

        await deliverEvent(createEvent({ love: 'love' }));
        await deliverEvent(starEvent);

        expect(getRating(starEvent)).toMatchObject({ stars: 4, love: 'love' });
    });
});

describe('the rated track', () => {
    test('is the one that was shown, not the one that plays at delivery', async () => {
        const event = createEvent({ stars: 4 });
        store.dispatch(skipToNext());

        await deliverEvent(event);

        expect([getStarsByTitle(store, 'First'), getStarsByTitle(store, 'Second')]).toEqual([4, 0]);
    });

    test('gets no rating back if its file was deleted after the tap', async () => {
        const track = createTestTrack({ title: 'Deleted' });
        await storeImportedTracks(device, store, [track]);
        const event = createEvent({ stars: 4 }, 'Deleted');
        store.dispatch(deleteImportedTrack(track));
        await jest.advanceTimersByTimeAsync(SETTLE_MS);

        await deliverEvent(event);

        expect(getRating(event)).toBeUndefined();
    });

    test('keeps its rating if it has left the music library', async () => {
        const event = createEvent({ stars: 4 });
        services.musicLibrary.setSongs([]);
        store = await device.launchApp();

        await deliverEvent(event);

        expect(getRating(event)).toMatchObject({ title: 'First', stars: 4 });
    });
});

describe('the queue', () => {
    test('is empty once its events are stored', async () => {
        await deliverEvent(createEvent({ stars: 4 }));

        expect(services.companion.eventFiles.size).toBe(0);
        expect(getStarsByTitle(await device.launchApp(), 'First')).toBe(4);
    });

    test('is read at launch', async () => {
        device.killApp();
        await deliverEvent(createEvent({ stars: 4 }));

        expect(getStarsByTitle(await device.launchApp(), 'First')).toBe(4);
    });

    test('is read on foreground, because a suspended app misses the signal', async () => {
        const event = createEvent({ stars: 4 });
        services.appLifecycle.setForeground(false);
        services.companion.eventFiles.set(event.id, JSON.stringify(event));

        services.appLifecycle.setForeground(true);
        await jest.advanceTimersByTimeAsync(SETTLE_MS);

        expect(getStarsByTitle(store, 'First')).toBe(4);
    });

    test('holds an event that is delivered before rehydration', async () => {
        await deliverEvent(createEvent({ stars: 3 }));
        const event = createEvent({ love: 'love' });
        services.storage.faults.readDelayMs = 1000;
        store = await device.launchApp();

        await deliverEvent(event);
        expect(store.getState().storage.status).toBe('opening');
        await jest.advanceTimersByTimeAsync(10_000);

        expect(getRating(event)).toMatchObject({ stars: 3, love: 'love' });
    });

    test('discards a malformed event and applies the others', async () => {
        services.companion.eventFiles.set('broken', '{"version": 1');

        await deliverEvent(createEvent({ stars: 4 }));

        expect(services.companion.eventFiles.size).toBe(0);
        expect(getStarsByTitle(store, 'First')).toBe(4);
    });

    test('loses no event that arrives while others are being deleted', async () => {
        const { deleteEvents } = services.companion;
        jest.spyOn(services.companion, 'deleteEvents').mockImplementationOnce((eventIds) => {
            services.companion.sendEvent(createEvent({ stars: 2 }, 'Second'));
            return deleteEvents(eventIds);
        });

        await deliverEvent(createEvent({ stars: 4 }));

        expect(getStarsByTitle(store, 'Second')).toBe(2);
    });
});

describe('a fault', () => {
    test('a kill before the rating is written loses nothing', async () => {
        services.storage.faults.failsWrites = true;
        await deliverEvent(createEvent({ stars: 4 }));

        device.killApp();
        services.storage.faults.failsWrites = false;

        expect(getStarsByTitle(await device.launchApp(), 'First')).toBe(4);
    });

    test('a kill between applying and deleting leaves the same rating and an empty queue', async () => {
        const event = createEvent({ stars: 4 });
        jest.spyOn(services.companion, 'deleteEvents').mockImplementationOnce(async () => device.killApp());
        await deliverEvent(event);
        expect(services.companion.eventFiles.size).toBe(1);

        store = await device.launchApp();

        expect(getRating(event)).toMatchObject({ stars: 4, updatedAt: event.updatedAt });
        expect(services.companion.eventFiles.size).toBe(0);
    });

    test('a failed write keeps the event until the retry succeeds', async () => {
        services.storage.faults.failsWrites = true;
        await deliverEvent(createEvent({ stars: 4 }));
        expect(services.companion.eventFiles.size).toBe(1);

        services.storage.faults.failsWrites = false;
        await jest.advanceTimersByTimeAsync(60_000);

        expect(services.companion.eventFiles.size).toBe(0);
    });
});

import { createRandom, type Random } from '@dev/demo/createRandom';
import { createFakeCloud, FAKE_DIRECTORY_LOCATION } from '@dev/fakes/createFakeCloud';
import type { FakeSyncDirectory } from '@dev/fakes/createFakeSyncDirectory';
import { createReplicatedDirectories } from '@dev/testing/createReplicatedDirectories';
import { createTestDevice, type TestDevice } from '@dev/testing/createTestDevice';
import { launchSyncedDevice, rateTrack, syncNow } from '@dev/testing/sync';
import { getTrackByTitle } from '@dev/testing/tracks';
import {
    UNRATED,
    type FieldVersion,
    type Love,
    type Rating,
    type RatingValues,
} from '@/domain/ratings/rating';
import { compareText } from '@/domain/text/foldText';
import type { AppStore } from '../createStore';
import { selectShownRating } from '../ratings/selectors';
import { changeSyncLocation } from './thunks';

const SEEDS = [1, 2, 3, 4];
const STEP_COUNT = 500;
const CLOCK_SKEWS_MS = [0, 90_000, -3_600_000];
const TITLES = Array.from({ length: 40 }, (_, index) => `Track ${index}`);

interface Phone {
    device: TestDevice;
    store: AppStore;
    clockSkewMs: number;
}

interface RecordedEdit extends FieldVersion {
    title: string;
    values: Partial<RatingValues>;
}

function getShownRating(store: AppStore, title: string): Rating | undefined {
    return selectShownRating(store.getState(), getTrackByTitle(store, title).ratingKey);
}

async function launchPhone(phoneIndex: number, directory: FakeSyncDirectory): Promise<Phone> {
    const device = createTestDevice();
    device.services.cloud = createFakeCloud(device.services, directory);
    device.services.musicLibrary.setSongs(
        // Every fourth track has the same id on all phones, so records also meet under one key.
        TITLES.map((title, index) => ({
            title,
            persistentId: `${index % 4 === 0 ? 'F' : phoneIndex}A${index}`,
        })),
    );
    const store = await device.launchApp();
    await store.dispatch(changeSyncLocation(FAKE_DIRECTORY_LOCATION));
    return { device, store, clockSkewMs: CLOCK_SKEWS_MS[phoneIndex] ?? 0 };
}

function rateRandomTrack({ store, clockSkewMs }: Phone, random: Random): RecordedEdit {
    const title = random.pickItem(TITLES);
    const values = random.pickItem<Partial<RatingValues>>([
        { stars: random.nextInteger(0, 5) },
        { love: random.pickItem<Love>(['none', 'love', 'dislike']) },
    ]);
    jest.setSystemTime(Date.now() + clockSkewMs);
    rateTrack(store, title, values);
    jest.setSystemTime(Date.now() - clockSkewMs);
    const { starsVersion, loveVersion } = getShownRating(store, title) as Rating;
    return { title, values, ...(values.love ? loveVersion : starsVersion) };
}

async function runRandomStep(phone: Phone, random: Random, edits: RecordedEdit[]): Promise<void> {
    const { network, cloud } = phone.device.services;
    const choice = random.nextFraction();
    if (choice < 0.7) {
        edits.push(rateRandomTrack(phone, random));
    } else if (choice < 0.8) {
        network.setOnline(random.nextFraction() < 0.7);
    } else if (choice < 0.85) {
        cloud.directory.setMode(random.pickItem(['online', 'online', 'slow'] as const));
    } else if (choice < 0.9) {
        phone.store = await phone.device.launchApp();
    } else {
        await syncNow(phone.store);
    }
    await jest.advanceTimersByTimeAsync(random.nextInteger(0, 5000));
}

/** Reconnects every phone, waits for retries and deliveries, and pulls once more. */
async function settlePhones(phones: Pick<Phone, 'device' | 'store'>[]): Promise<void> {
    for (const { device, store } of phones) {
        device.services.cloud.directory.setMode('online');
        device.services.network.setOnline(true);
        await syncNow(store);
    }
    await jest.advanceTimersByTimeAsync(3_600_000);
    for (const { store } of phones) {
        await syncNow(store);
    }
}

/** The conflict rule, stated again over the list of all edits. */
function computeExpectedValues(edits: RecordedEdit[], title: string): RatingValues {
    return edits
        .filter((edit) => edit.title === title)
        .sort((left, right) => left.updatedAt - right.updatedAt || compareText(left.deviceId, right.deviceId))
        .reduce((values, edit) => ({ ...values, ...edit.values }), UNRATED);
}

afterEach(() => jest.restoreAllMocks());

test.each(SEEDS)(
    'three phones converge on the values that the conflict rule picks (seed %d)',
    async (seed) => {
        const random = createRandom(seed);
        jest.spyOn(Math, 'random').mockImplementation(createRandom(seed + 1000).nextFraction);
        const directories = createReplicatedDirectories(CLOCK_SKEWS_MS.length, random);
        const phones: Phone[] = [];
        for (const directory of directories) {
            phones.push(await launchPhone(phones.length, directory));
        }

        const edits: RecordedEdit[] = [];
        for (let step = 0; step < STEP_COUNT; step++) {
            await runRandomStep(random.pickItem(phones), random, edits);
        }
        await settlePhones(phones);

        const expectedValues = TITLES.map((title) => computeExpectedValues(edits, title));
        for (const { store } of phones) {
            expect(TITLES.map((title) => getShownRating(store, title) ?? UNRATED)).toMatchObject(
                expectedValues,
            );
        }
        const hasEveryPhoneCompacted = directories.every(({ requests }) => requests.includes('deleteFile'));
        expect(hasEveryPhoneCompacted).toBe(true);
    },
);

test('stars from one offline phone and a heart from another both survive', async () => {
    const first = await launchSyncedDevice();
    const second = await launchSyncedDevice(first.directory);
    first.services.network.setOnline(false);
    second.services.network.setOnline(false);
    rateTrack(first.store, 'Canopy', { stars: 4 });
    rateTrack(second.store, 'Canopy', { love: 'love' });

    await settlePhones([first, second]);

    expect(getShownRating(first.store, 'Canopy')).toMatchObject({ stars: 4, love: 'love' });
    expect(getShownRating(second.store, 'Canopy')).toMatchObject({ stars: 4, love: 'love' });
});

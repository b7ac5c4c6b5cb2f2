import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createFakeCloud } from '@dev/fakes/createFakeCloud';
import { createFakeNetwork } from '@dev/fakes/createFakeNetwork';
import { createFakeSyncDirectory } from '@dev/fakes/createFakeSyncDirectory';
import { createFakeMusicApp } from '@dev/testing/createFakeMusicApp';
import { createFakeTerminal } from '@dev/testing/desktop';
import { createStarsRating, getCloudStars } from '@dev/testing/sync';
import { setUpTemporaryDirectories } from '@dev/testing/temporaryDirectories';
import { createTestTrack } from '@dev/testing/tracks';
import { INITIAL_UPDATED_AT, type RatingValues } from '@/domain/ratings/rating';
import { COMPACTION_FILE_COUNT } from '@/domain/sync/syncCursor';
import { SyncError } from '@/domain/sync/SyncError';
import { createCloudStore } from '@/services/cloud/createCloudStore';
import { readState } from './desktopState';
import { createMusicAppLibrary, type MusicTrack } from './libraries/createMusicAppLibrary';
import { syncLibrary, type SyncJob } from './syncLibrary';

const CANOPY: MusicTrack = {
    persistentID: '8F3A61C2D94B07E5',
    name: 'Canopy',
    artist: 'Test Artist',
    album: '',
    duration: 181.2,
    rating: 0,
    ratingKind: 'user',
    favorited: false,
    disliked: false,
};

const createDirectory = setUpTemporaryDirectories();

/** Music has one track, which the phone knows under another key. */
function setUpMac(fields: Partial<MusicTrack> = {}, favoriteProperty?: string) {
    const track = { ...CANOPY, ...fields };
    const { directory, pushFromOtherDevice } = createFakeCloud({ network: createFakeNetwork() });
    const job: SyncJob = {
        library: createMusicAppLibrary(createFakeMusicApp([track], favoriteProperty)),
        directory,
        locationId: 'first',
        statePath: path.join(createDirectory(), 'music.json'),
        appliesChanges: true,
        terminal: createFakeTerminal(),
    };
    let phoneClockMs = Date.now();
    const rateOnPhone = (values: Partial<RatingValues>, updatedAt = ++phoneClockMs) =>
        pushFromOtherDevice([{ target: createTestTrack({ title: track.name }), values }], updatedAt);
    const readMacRecord = async () =>
        (await createCloudStore(directory, 'phone').pullRatings([])).ratings.get(track.persistentID);
    return { track, job, directory, rateOnPhone, readMacRecord };
}

describe('from the phone to Music', () => {
    test.each(['favorited', 'loved'])(
        'stars and a heart arrive where the property is "%s"',
        async (favoriteProperty) => {
            const { track, job, rateOnPhone } = setUpMac({ rating: 20, disliked: true }, favoriteProperty);
            rateOnPhone({ stars: 4, love: 'love' });

            await syncLibrary(job);

            expect(track).toMatchObject({ rating: 80, favorited: true, disliked: false });
        },
    );

    test('a cleared rating is cleared in the library', async () => {
        const { track, job, rateOnPhone } = setUpMac({ rating: 60 });
        rateOnPhone({ stars: 0 });

        await syncLibrary(job);

        expect(track.rating).toBe(0);
    });

    test('an initial value fills an unrated track', async () => {
        const { track, job, rateOnPhone } = setUpMac();
        rateOnPhone({ stars: 4 }, INITIAL_UPDATED_AT);

        await syncLibrary(job);

        expect(track.rating).toBe(80);
    });

    test("an initial value is never written over the library's own rating", async () => {
        const { track, job, rateOnPhone } = setUpMac({ rating: 40 });
        rateOnPhone({ stars: 4 }, INITIAL_UPDATED_AT);

        await syncLibrary(job);

        expect(track.rating).toBe(40);
    });

    test('a written rating is not echoed back', async () => {
        const { job, rateOnPhone, readMacRecord } = setUpMac();
        rateOnPhone({ stars: 4, love: 'love' });
        await syncLibrary(job);

        await syncLibrary(job);

        expect(await readMacRecord()).toBeUndefined();
    });

    test('a rating that an interrupted run wrote is not echoed back', async () => {
        const { track, job, rateOnPhone } = setUpMac({ rating: 40 });
        await syncLibrary(job);
        rateOnPhone({ stars: 4 });
        jest.spyOn(job.library, 'writeChanges').mockImplementationOnce(async () => {
            track.rating = 80;
            throw new Error('interrupted');
        });
        await expect(syncLibrary(job)).rejects.toThrow('interrupted');

        rateOnPhone({ stars: 2 });
        await syncLibrary(job);

        expect(track.rating).toBe(40);
    });

    test('script syntax in track data stays data', async () => {
        const { track, job, rateOnPhone } = setUpMac({ name: '"); throw 1; ("', persistentID: '`\'"\\' });
        rateOnPhone({ stars: 4 });

        await syncLibrary(job);

        expect(track.rating).toBe(80);
    });
});

describe('from Music to the phone', () => {
    test('an existing rating is sent as an initial value', async () => {
        const { job, readMacRecord } = setUpMac({ rating: 70, favorited: true });

        await syncLibrary(job);

        expect(await readMacRecord()).toMatchObject({
            stars: 4,
            love: 'love',
            updatedAt: INITIAL_UPDATED_AT,
        });
    });

    test("a rating that is computed from the album's is not sent", async () => {
        const { job, readMacRecord } = setUpMac({ rating: 60, ratingKind: 'computed' });

        await syncLibrary(job);

        expect(await readMacRecord()).toBeUndefined();
    });

    test('a later change wins over a phone with a fast clock', async () => {
        const { track, job, rateOnPhone, readMacRecord } = setUpMac();
        const phoneTimeMs = Date.now() + 3_600_000;
        rateOnPhone({ stars: 4 }, phoneTimeMs);
        await syncLibrary(job);

        Object.assign(track, { rating: 20, disliked: true });
        await syncLibrary(job);

        expect(await readMacRecord()).toMatchObject({
            stars: 1,
            love: 'dislike',
            updatedAt: phoneTimeMs + 1,
        });
    });

    test("a change wins over another device's initial value", async () => {
        const { track, job, rateOnPhone, readMacRecord } = setUpMac({ rating: 40 });
        rateOnPhone({ stars: 4 }, INITIAL_UPDATED_AT);
        await syncLibrary(job);

        track.rating = 100;
        await syncLibrary(job);

        expect(await readMacRecord()).toMatchObject({ stars: 5 });
    });

    test("if both sides changed, the phone's value wins", async () => {
        const { track, job, rateOnPhone } = setUpMac({ rating: 40 });
        await syncLibrary(job);

        track.rating = 100;
        rateOnPhone({ stars: 3 });
        await syncLibrary(job);

        expect(track.rating).toBe(60);
    });

    test('a rating that vanished from the library is restored, not cleared', async () => {
        const { track, job } = setUpMac({ rating: 40 });
        await syncLibrary(job);

        track.rating = 0;
        await syncLibrary(job);

        expect(track.rating).toBe(40);
    });

    test('a new location receives every rating', async () => {
        const { job } = setUpMac({ rating: 40 });
        await syncLibrary(job);
        const directory = createFakeSyncDirectory();

        await syncLibrary({ ...job, directory, locationId: 'second' });

        expect(getCloudStars(directory)).toEqual({ Canopy: 2 });
    });
});

test('a damaged state file stops the run and names the remedy', async () => {
    const { job } = setUpMac();
    writeFileSync(job.statePath, '{"version":1,');

    await expect(syncLibrary(job)).rejects.toThrow('Delete it to start again');
});

describe('a compaction', () => {
    /** Music has enough small files for a compaction, and the phone has since given the track 5 stars. */
    async function setUpDueCompaction() {
        const mac = setUpMac({ rating: 20 });
        await syncLibrary(mac.job);
        const cloudStore = createCloudStore(mac.directory, (await readState(mac.job.statePath)).deviceId);
        while (mac.directory.files.size < COMPACTION_FILE_COUNT) {
            await cloudStore.pushRatings([createStarsRating('Lichen', 2)]);
        }
        mac.rateOnPhone({ stars: 5 });
        return mac;
    }

    test('that fails is reported after the library is written', async () => {
        const { track, job, directory } = await setUpDueCompaction();
        jest.spyOn(directory, 'deleteFile').mockRejectedValue(new SyncError('refused', '423 Locked'));

        await expect(syncLibrary(job)).rejects.toThrow('423 Locked');

        expect(track.rating).toBe(100);
    });

    test('leaves the next run no file to read', async () => {
        const { job, directory } = await setUpDueCompaction();
        await syncLibrary(job);
        directory.requests.length = 0;

        await syncLibrary(job);

        expect(directory.requests).toEqual(['listFiles']);
    });
});

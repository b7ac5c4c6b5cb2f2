import type { FakeSong } from '@dev/fakes/createFakeMusicLibrary';
import type { FakePlatform } from '@dev/fakes/FakeContext';
import { createTestDevice, SETTLE_MS } from '@dev/testing/createTestDevice';
import { returnToApp, waitForRescan } from '@dev/testing/libraryEvents';
import { getStarsByTitle, getTrackByTitle } from '@dev/testing/tracks';
import { selectListedTracks } from '../playlists/selectors';
import { addPlaylistTracks, createPlaylist } from '../playlists/thunks';
import { editRatings } from '../ratings/thunks';
import { selectIsTrackPlayable } from '../tracks/selectors';
import { selectLibraryPlaylists, selectLibraryStatus, selectLibraryTracks } from './selectors';
import { libraryTrackDurationMeasured } from './slice';

const SONGS = [{ title: 'Canopy' }, { title: 'Lichen' }];

async function launchWithLibrary(songs: FakeSong[], platform?: FakePlatform) {
    const device = createTestDevice(platform);
    const { musicLibrary } = device.services;
    musicLibrary.setSongs(songs);
    musicLibrary.setPlaylists([{ name: 'Morning', songIndexes: [0] }]);
    const store = await device.launchApp();
    return { device, musicLibrary, store, getTracks: () => selectLibraryTracks(store.getState()) };
}

describe.each(['ios', 'android'] as const)('on %s, ratings and playlists survive', (platform) => {
    async function launchWithUserData() {
        const app = await launchWithLibrary(SONGS, platform);
        const target = getTrackByTitle(app.store, 'Lichen');
        app.store.dispatch(editRatings([{ target, values: { stars: 4 } }]));
        const id = app.store.dispatch(createPlaylist('Keepers'));
        app.store.dispatch(addPlaylistTracks(id, [target]));

        async function readUserDataAfterRestart() {
            const store = await app.device.launchApp();
            const tracks = selectListedTracks(store.getState(), { kind: 'user', id });
            return { stars: getStarsByTitle(store, 'Lichen'), titles: tracks?.map((track) => track.title) };
        }
        return { ...app, readUserDataAfterRestart };
    }

    const expected = { stars: 4, titles: ['Lichen'] };

    test('an empty scan', async () => {
        const { musicLibrary, getTracks, readUserDataAfterRestart } = await launchWithUserData();

        musicLibrary.setSongs([]);
        await waitForRescan();
        expect(getTracks()).toEqual([]);
        musicLibrary.setSongs(SONGS);

        expect(await readUserDataAfterRestart()).toEqual(expected);
    });

    test('a revoked permission', async () => {
        const { device, musicLibrary, getTracks, readUserDataAfterRestart } = await launchWithUserData();

        musicLibrary.setAccess('denied');
        await returnToApp(device);
        expect(getTracks()).toEqual([]);
        musicLibrary.setAccess('granted');

        expect(await readUserDataAfterRestart()).toEqual(expected);
    });

    if (platform === 'android') {
        test('a rescan that changes every media id', async () => {
            const { musicLibrary, getTracks, readUserDataAfterRestart } = await launchWithUserData();
            const previousUris = getTracks().map((track) => track.fileUri);

            musicLibrary.reassignMediaIds();
            await waitForRescan();

            expect(getTracks().filter((track) => previousUris.includes(track.fileUri))).toEqual([]);
            expect(await readUserDataAfterRestart()).toEqual(expected);
        });
    }
});

describe('the first scan', () => {
    const manySongs = Array.from({ length: 2500 }, (_, index) => ({ title: `Song ${index}` }));

    test('reads every page', async () => {
        const { getTracks } = await launchWithLibrary(manySongs);

        expect(getTracks().map(({ title }) => ({ title }))).toEqual(manySongs);
    });

    test('publishes no tracks if the playlists cannot be read', async () => {
        const { device, musicLibrary } = await launchWithLibrary(SONGS);
        jest.spyOn(musicLibrary, 'readPlaylists').mockRejectedValue(new Error('The query failed'));

        const store = await device.launchApp();

        expect(store.getState().library).toMatchObject({ status: 'failed', tracks: [] });
    });
});

describe('a rescan', () => {
    test('keeps the references of the tracks and playlists when nothing changed', async () => {
        const { musicLibrary, store } = await launchWithLibrary(SONGS);
        const previousState = store.getState();

        musicLibrary.setSongs([...SONGS]);
        await waitForRescan();

        expect(store.getState().library).not.toBe(previousState.library);
        expect(selectLibraryTracks(store.getState())).toBe(selectLibraryTracks(previousState));
        expect(selectLibraryPlaylists(store.getState())).toBe(selectLibraryPlaylists(previousState));
    });

    test('replaces only the track that changed', async () => {
        const { musicLibrary, getTracks } = await launchWithLibrary(SONGS);
        const [unchangedTrack] = getTracks();

        musicLibrary.setSongs([{ title: 'Canopy' }, { title: 'Lichen', genre: 'Folk' }]);
        await waitForRescan();

        expect(getTracks()[0]).toBe(unchangedTrack);
        expect(getTracks()[1]?.genre).toBe('Folk');
    });

    test('runs once for a burst of changes', async () => {
        const { musicLibrary } = await launchWithLibrary(SONGS);
        const readSongs = jest.spyOn(musicLibrary, 'readSongs');

        for (const title of ['Glaze', 'Kiln', 'Slip']) {
            musicLibrary.setSongs([...musicLibrary.getSongs(), { title }]);
            await jest.advanceTimersByTimeAsync(SETTLE_MS);
        }
        await waitForRescan();

        expect(readSongs).toHaveBeenCalledTimes(1);
    });

    test('waits until the app is in the foreground', async () => {
        const { device, musicLibrary, getTracks } = await launchWithLibrary(SONGS);
        device.services.appLifecycle.setForeground(false);

        musicLibrary.setSongs([...SONGS, { title: 'Glaze' }]);
        await waitForRescan();
        expect(getTracks()).toHaveLength(2);

        await returnToApp(device);
        expect(getTracks()).toHaveLength(3);
    });

    test('does not run on a return to the app when nothing was reported', async () => {
        const { device, musicLibrary } = await launchWithLibrary(SONGS);
        const readSongs = jest.spyOn(musicLibrary, 'readSongs');

        await returnToApp(device);

        expect(readSongs).not.toHaveBeenCalled();
    });

    test('that fails keeps the tracks of the last scan', async () => {
        const { musicLibrary, store, getTracks } = await launchWithLibrary(SONGS);
        musicLibrary.modes.scans = 'failing';

        musicLibrary.setSongs([]);
        await waitForRescan();

        expect(selectLibraryStatus(store.getState())).toBe('failed');
        expect(getTracks()).toHaveLength(2);
    });

    test('keeps the measured duration of a MIDI track', async () => {
        const songs = [{ title: 'Minuet', fileExtension: 'mid', durationMs: 0 }];
        const { musicLibrary, store, getTracks } = await launchWithLibrary(songs, 'android');
        const { id, ratingKey } = getTrackByTitle(store, 'Minuet');
        store.dispatch(libraryTrackDurationMeasured({ trackId: id, durationMs: 42_000 }));

        musicLibrary.setSongs(songs);
        await waitForRescan();

        expect(getTracks()).toMatchObject([{ id, ratingKey, durationMs: 42_000 }]);
    });
});

describe('a streaming-catalog track', () => {
    async function launchWithCatalogTrack() {
        const app = await launchWithLibrary([{ title: 'Canopy', url: null, catalogId: '1440' }]);
        const isPlayable = () =>
            selectIsTrackPlayable(app.store.getState(), getTrackByTitle(app.store, 'Canopy'));
        return { ...app, isPlayable };
    }

    test('is playable with a subscription', async () => {
        expect((await launchWithCatalogTrack()).isPlayable()).toBe(true);
    });

    test('is unavailable once the subscription has ended', async () => {
        const { device, musicLibrary, isPlayable } = await launchWithCatalogTrack();

        musicLibrary.modes.hasSubscription = false;
        await returnToApp(device);

        expect(isPlayable()).toBe(false);
    });

    test('is unavailable offline', async () => {
        const { device, isPlayable } = await launchWithCatalogTrack();

        device.services.network.setOnline(false);

        expect(isPlayable()).toBe(false);
    });
});

import fc from 'fast-check';
import { gunzipSync } from 'fflate';
import { createReadableFile } from '@dev/fakes/createReadableFile';
import { loveArbitrary, PROPERTY_OPTIONS, ratingArbitrary, starsArbitrary } from '@dev/testing/arbitraries';
import { getLastSharedFile, SAMPLE_BACKUP, settleTask } from '@dev/testing/backups';
import { saveTestSchedule } from '@dev/testing/schedules';
import { getTrackByTitle, launchWithSongs } from '@dev/testing/tracks';
import { readBackup } from '@/domain/backup/readBackup';
import { listEntries } from '@/domain/collections/shardedMap';
import { createTrackTarget } from '@/domain/schedules/scheduleTarget';
import { APPEARANCES, AUTOPLAY_MODES, DEFAULT_PREFERENCES, RATING_SOURCES } from '@/domain/settings/settings';
import { createSmartPlaylist } from '@/domain/smartPlaylists/smartPlaylist';
import { decodeText } from '@/domain/text/decodeText';
import type { AppStore } from '../createStore';
import { selectAttachedLyrics } from '../lyrics/selectors';
import { lyricsAttached } from '../lyrics/slice';
import { playlistStored } from '../playlists/slice';
import { playStatsStored } from '../playStats/slice';
import { selectShownRating } from '../ratings/selectors';
import { setStars } from '../ratings/tapThunks';
import { applyRatings } from '../ratings/thunks';
import { settingsChanged } from '../settings/slice';
import { saveSharedList } from '../sharedLists/thunks';
import { smartPlaylistStored } from '../smartPlaylists/slice';
import { exportBackup } from './fileThunks';
import { restoreBackup } from './restoreBackup';

const TITLES = ['Canopy', 'Lichen', 'Glaze'];

const titleArbitrary = fc.constantFrom(...TITLES);
const textArbitrary = fc.string({ unit: 'grapheme' });
const nameArbitrary = fc.string().map((text) => `[${text}]`);
const sharedItemArbitrary = fc.record({
    title: textArbitrary,
    artist: textArbitrary,
    stars: starsArbitrary,
    love: loveArbitrary,
});

const userDataArbitrary = fc.record({
    preferences: fc.record({
        autoplay: fc.constantFrom(...AUTOPLAY_MODES),
        appearance: fc.constantFrom(...APPEARANCES),
        ratingSource: fc.constantFrom(...RATING_SOURCES),
        writeToLibrary: fc.boolean(),
        findLyricsAutomatically: fc.boolean(),
    }),
    ratings: fc.array(
        fc.tuple(nameArbitrary, ratingArbitrary).map(([trackId, rating]) => ({ ...rating, trackId })),
    ),
    playlists: fc.array(fc.tuple(nameArbitrary, fc.shuffledSubarray(TITLES))),
    smartPlaylists: fc.array(nameArbitrary.map((name) => createSmartPlaylist(name, { sort: 'random' }))),
    sharedLists: fc.array(
        fc.record({
            id: nameArbitrary,
            label: textArbitrary,
            receivedAt: fc.nat(),
            items: fc.array(sharedItemArbitrary),
        }),
    ),
    schedules: fc.array(fc.tuple(titleArbitrary, fc.record({ id: nameArbitrary, enabled: fc.boolean() })), {
        maxLength: 2,
    }),
    lyrics: fc.array(fc.tuple(titleArbitrary, textArbitrary)),
    playCounts: fc.array(fc.tuple(titleArbitrary, fc.nat())),
});

type UserData = typeof userDataArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function storeUserData(store: AppStore, data: UserData): Promise<void> {
    const { dispatch } = store;
    const getTrackId = (title: string) => getTrackByTitle(store, title).id;
    dispatch(settingsChanged(data.preferences));
    dispatch(applyRatings(data.ratings, 'phone'));
    for (const [name, titles] of data.playlists) {
        dispatch(
            playlistStored({ playlist: { id: name, name, createdAt: 1 }, trackIds: titles.map(getTrackId) }),
        );
    }
    data.smartPlaylists.forEach((playlist) => dispatch(smartPlaylistStored(playlist)));
    await Promise.all(data.sharedLists.map((list) => dispatch(saveSharedList(list))));
    for (const [title, fields] of data.schedules) {
        saveTestSchedule(store, { ...fields, ...createTrackTarget(getTrackByTitle(store, title)) });
    }
    dispatch(lyricsAttached(data.lyrics.map(([title, text]) => ({ trackId: getTrackId(title), text }))));
    dispatch(
        playStatsStored(
            data.playCounts.map(([title, playCount]) => [getTrackId(title), { playCount, lastPlayedAt: 1 }]),
        ),
    );
}

/** Reads the slices directly, so that a mistake in `selectBackup` cannot hide on both sides. */
function getUserState(store: AppStore) {
    const state = store.getState();
    return [
        { ...state.settings, deviceId: undefined },
        state.schedules.items.map((schedule) => ({ ...schedule, nextFireAt: undefined })),
        state.ratings,
        state.playlists,
        state.playlistTracks,
        state.smartPlaylists,
        state.sharedLists,
        state.sharedListItems,
        state.lyrics,
        state.playStats,
    ];
}

async function restoreFile(store: AppStore, bytes = SAMPLE_BACKUP.bytes): Promise<void> {
    const backup = await settleTask(readBackup(createReadableFile('backup', bytes)));
    await settleTask(store.dispatch(restoreBackup(backup)));
}

test('backup, wipe and restore give an equal state', async () => {
    const property = fc.asyncProperty(userDataArbitrary, async (data) => {
        const original = await launchWithSongs(TITLES);
        await storeUserData(original.store, data);
        await original.store.dispatch(exportBackup());

        const wiped = await launchWithSongs(TITLES);
        await restoreFile(wiped.store, getLastSharedFile(original.device).bytes);

        expect(getUserState(wiped.store)).toEqual(getUserState(original.store));
    });
    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 25 });
});

test('a backup holds no setting of the installation', async () => {
    const { device, store } = await launchWithSongs(TITLES);
    await store.dispatch(exportBackup());
    const [header = ''] = decodeText(gunzipSync(getLastSharedFile(device).bytes)).split('\n');
    expect(JSON.parse(header).preferences).toEqual(DEFAULT_PREFERENCES);
});

test('stars and love merge separately under the conflict rule', async () => {
    const { store } = await launchWithSongs(TITLES);
    const track = getTrackByTitle(store, 'Canopy');
    store.dispatch(setStars(track, 1));
    await restoreFile(store);
    expect(selectShownRating(store.getState(), track.ratingKey)).toMatchObject({ stars: 1, love: 'love' });
});

test('a preference that the user changed stays', async () => {
    const { store } = await launchWithSongs(TITLES);
    store.dispatch(settingsChanged({ appearance: 'light' }));
    await restoreFile(store);
    expect(store.getState().settings.appearance).toBe('light');
});

test('an existing playlist gains the tracks that it lacks', async () => {
    const { store } = await launchWithSongs(TITLES);
    const getTrackIds = (...titles: string[]) => titles.map((title) => getTrackByTitle(store, title).id);
    const playlist = { id: 'sunrise', name: 'Dawn', createdAt: 1 };
    store.dispatch(playlistStored({ playlist, trackIds: getTrackIds('Canopy', 'Glaze') }));
    await restoreFile(store);
    expect(store.getState().playlistTracks.sunrise).toEqual(getTrackIds('Canopy', 'Glaze', 'Lichen'));
});

test('restoring twice equals restoring once', async () => {
    const { store } = await launchWithSongs(TITLES);
    await restoreFile(store);
    const expected = getUserState(store);
    await restoreFile(store);
    expect(getUserState(store)).toEqual(expected);
});

test('lyrics and play counts move to a track that arrives after the restore', async () => {
    const { device, store: emptyStore } = await launchWithSongs([]);
    await restoreFile(emptyStore);

    const { store } = await launchWithSongs(TITLES, device);

    const trackId = getTrackByTitle(store, 'Canopy').id;
    expect(selectAttachedLyrics(store.getState())).toMatchObject([{ trackId }]);
    expect(listEntries(store.getState().playStats)).toMatchObject([[trackId, { playCount: 12 }]]);
});

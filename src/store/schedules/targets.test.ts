import type { FakeServices } from '@dev/fakes/createFakeServices';
import { advanceMinutes, launchWithSchedule, saveTestSchedule } from '@dev/testing/schedules';
import { createTestTrack, getTrackByTitle } from '@dev/testing/tracks';
import { createPlaylistTarget, createTrackTarget } from '@/domain/schedules/scheduleTarget';
import { createSmartPlaylist } from '@/domain/smartPlaylists/smartPlaylist';
import { TEMPLATES } from '@/domain/smartPlaylists/templates';
import type { AppStore } from '../createStore';
import { importedTrackDeleted, importedTracksStored } from '../importedTracks/slice';
import { selectLibraryPlaylists } from '../library/selectors';
import { selectNotice } from '../notice/slice';
import { setStars } from '../ratings/tapThunks';
import { smartPlaylistDeleted, smartPlaylistStored } from '../smartPlaylists/slice';
import { selectSchedule } from './slice';

const TOP_RATED = createSmartPlaylist('Top Rated', TEMPLATES.topRated);

function getSchedule(store: AppStore) {
    return selectSchedule(store.getState(), 'morning');
}

async function launchWithSmartSchedule() {
    const app = await launchWithSchedule();
    app.store.dispatch(smartPlaylistStored(TOP_RATED));
    saveTestSchedule(app.store, createPlaylistTarget({ kind: 'smart', ...TOP_RATED }));
    return app;
}

async function launchWithLibrarySchedule() {
    const app = await launchWithSchedule();
    app.musicLibrary.setPlaylists([{ name: 'Commute', songIndexes: [0] }]);
    const store = await app.device.launchApp();
    const [target] = selectLibraryPlaylists(store.getState()).map((playlist) =>
        createPlaylistTarget({ kind: 'library', ...playlist }),
    );
    saveTestSchedule(store, target);
    await advanceMinutes(1);
    app.device.killApp();
    return app;
}

test('deleting its playlist disables a schedule with a warning', async () => {
    const { store } = await launchWithSmartSchedule();

    store.dispatch(smartPlaylistDeleted(TOP_RATED.id));

    expect(getSchedule(store)?.enabled).toBe(false);
    expect(selectNotice(store.getState())?.message).toBe(
        'A schedule was turned off because “Top Rated” was deleted',
    );
});

test('deleting its file disables a schedule', async () => {
    const { store } = await launchWithSchedule();
    const track = createTestTrack();
    store.dispatch(importedTracksStored([track]));
    saveTestSchedule(store, createTrackTarget(track));

    store.dispatch(importedTrackDeleted(track));

    expect(getSchedule(store)?.enabled).toBe(false);
});

test('a scan that no longer finds its playlist disables a schedule', async () => {
    const { device, musicLibrary } = await launchWithLibrarySchedule();
    musicLibrary.setPlaylists([]);

    const store = await device.launchApp();

    expect(getSchedule(store)?.enabled).toBe(false);
});

test.each<[string, (musicLibrary: FakeServices['musicLibrary']) => void]>([
    [
        'is still scanning',
        (library) => jest.spyOn(library, 'getAccess').mockReturnValue(new Promise(jest.fn())),
    ],
    ['failed to load', (library) => jest.spyOn(library, 'readPlaylists').mockRejectedValue(new Error('I/O'))],
    ['is denied', (library) => library.setAccess('denied')],
    ['is empty', (library) => [library.setPlaylists([]), library.setSongs([])]],
])('a library that %s is not a missing target', async (_description, impairLibrary) => {
    const { device, musicLibrary } = await launchWithLibrarySchedule();
    impairLibrary(musicLibrary);

    const store = await device.launchApp();

    expect(getSchedule(store)?.enabled).toBe(true);
});

test('an empty smart playlist gives a notice and stays scheduled', async () => {
    const { store } = await launchWithSmartSchedule();

    await advanceMinutes(2);

    expect(selectNotice(store.getState())?.message).toBe(
        'Your schedule found nothing to play in “Top Rated”',
    );
    expect(getSchedule(store)?.enabled).toBe(true);
});

test('a smart playlist that plays from a cold start includes tracks with linked ratings', async () => {
    const { device, store, musicLibrary, notifications, player } = await launchWithSmartSchedule();
    store.dispatch(setStars(getTrackByTitle(store, 'Glaze'), 5));
    await advanceMinutes(1);
    device.killApp();
    musicLibrary.setSongs([{ title: 'Glaze', persistentId: 'B000000000000001' }]);
    await advanceMinutes(5);

    notifications.pressNotification();
    await device.launchApp();

    expect(player.state.currentItem?.title).toBe('Glaze');
});

test('the notification follows a renamed target', async () => {
    const { store, notifications } = await launchWithSmartSchedule();

    store.dispatch(smartPlaylistStored({ ...TOP_RATED, name: 'The Best' }));
    await advanceMinutes(2);

    expect(notifications.state.shownNotifications).toMatchObject([{ title: 'The Best' }]);
});

import { Platform } from 'react-native';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { pressButton, pressStar } from '@dev/testing/interactions';
import { advanceTime } from '@dev/testing/renderApp';
import { getStarsByTitle, launchWithSongs } from '@dev/testing/tracks';
import { launchEntryPoint, moveToBackground, playLibrarySong, type LaunchedPhone } from './launchEntryPoint';

/** Longer than every debounce and polling interval of the app and its libraries. */
const IDLE_TIME_MS = 120_000;

let phone: LaunchedPhone;

beforeAll(async () => {
    phone = await launchEntryPoint();
    await playLibrarySong('Glaze');
    await pressStar('Glaze', 4);
    await pressButton('Lyrics');
    await advanceTime(IDLE_TIME_MS);
    await moveToBackground();
});

afterAll(() => phone.deleteFiles());

test('the native player plays the chosen song from its library URL', () => {
    const url =
        Platform.OS === 'ios'
            ? 'ipod-library://item/item.m4a?id=1'
            : 'content://media/external/audio/media/2';

    expect(phone.player).toMatchObject({ activeTrack: { title: 'Glaze', url }, playWhenReady: true });
});

test('the native player holds the next song of the library', () => {
    expect(phone.player.queue.map(({ title }) => title)).toEqual(['Glaze', 'Lichen']);
});

test('the next launch reads the rating from the stored rows', async () => {
    const device = createTestDevice(Platform.OS);
    await device.services.storage.setMany(Object.fromEntries(phone.storedRows));

    const { store } = await launchWithSongs(['Canopy', 'Glaze', 'Lichen'], device);

    expect(getStarsByTitle(store, 'Glaze')).toBe(4);
});

test('the widget receives the rating', () => {
    const snapshot = JSON.parse(phone.widgetSnapshots.at(-1) ?? '');

    expect(snapshot.track).toMatchObject({ title: 'Glaze', stars: 4 });
});

test('with default settings, the app makes no network request', () => {
    expect(phone.sendRequest).not.toHaveBeenCalled();
});

test('nothing is logged', () => {
    expect(phone.logMessages).toEqual([]);
});

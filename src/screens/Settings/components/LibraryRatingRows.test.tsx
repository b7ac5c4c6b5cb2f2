import { screen } from '@testing-library/react-native';
import type { FakePlatform } from '@dev/fakes/FakeContext';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { choosePickerOption, getStarControl, pressButton, pressStar } from '@dev/testing/interactions';
import { renderApp, runEvent } from '@dev/testing/renderApp';
import { playAllTracks } from '@dev/testing/tracks';

const WRITE_SWITCH = 'Write ratings to library';

async function openSettings(libraryPlatform: FakePlatform) {
    const phone = createTestDevice(libraryPlatform);
    const { musicLibrary } = phone.services;
    musicLibrary.setSongs([{ title: 'Canopy', stars: 2 }]);
    const store = await renderApp(phone);
    await runEvent(() => playAllTracks(store));
    await pressButton('Settings');
    return { musicLibrary, store };
}

async function rateWithWriteBack(): Promise<void> {
    await pressButton(WRITE_SWITCH, 'switch');
    await pressButton('Back');
    await pressStar('Canopy', 5);
}

test('"Default rating source" can be set to Starling', async () => {
    const { store } = await openSettings('ios');

    await choosePickerOption('Default rating source', 'Starling');

    expect(store.getState().settings.ratingSource).toBe('starling');
});

test('with "Write ratings to library" on, a star tap reaches the library', async () => {
    const { musicLibrary } = await openSettings('ios');

    await rateWithWriteBack();

    expect(musicLibrary.getSongs()).toMatchObject([{ stars: 5 }]);
});

test.each(['ignored', 'failing'] as const)(
    'a write that is %s is reported, and the rating stays',
    async (mode) => {
        const { musicLibrary } = await openSettings('ios');
        musicLibrary.modes.writes = mode;

        await rateWithWriteBack();

        expect(screen.getByText(/your music library didn't accept the rating/)).toBeOnTheScreen();
        expect(getStarControl('Canopy')).toHaveAccessibilityValue({ text: '5 stars' });
    },
);

test("with Android's library, the switch is disabled and says why", async () => {
    await openSettings('android');

    expect(screen.getByRole('switch', { name: WRITE_SWITCH })).toBeDisabled();
    expect(screen.getByText("Android's music library has no ratings")).toBeOnTheScreen();
});

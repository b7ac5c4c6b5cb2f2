import { fireEvent, screen, within } from '@testing-library/react-native';
import {
    choosePickerOption,
    getStarControl,
    pressButton,
    pressElement,
    pressStar,
} from '@dev/testing/interactions';
import { advanceTime, createTestPhone, renderApp, runEvent } from '@dev/testing/renderApp';
import { getStarsByTitle, playAllTracks } from '@dev/testing/tracks';
import { seekTo, skipToNext } from '@/store/playback/thunks';

async function renderPlayingApp() {
    const phone = createTestPhone();
    phone.services.musicLibrary.setSongs([{ title: 'Canopy' }, { title: 'Lichen' }, { title: 'Glaze' }]);
    const store = await renderApp(phone);
    await runEvent(() => playAllTracks(store));
    return { phone, store, player: phone.services.player };
}

test('acceptance 1: a fresh install shows "Nothing playing" with Library and Files buttons', async () => {
    await renderApp();

    expect(screen.getByText('Nothing playing')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Library' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Files' })).toBeOnTheScreen();
});

describe('the rating bar', () => {
    test('acceptance 3: the fourth star sets 4 stars, which persist after a restart', async () => {
        const { phone } = await renderPlayingApp();

        await pressStar('Canopy', 4);
        expect(getStarControl('Canopy')).toHaveAccessibilityValue({ text: '4 stars' });

        await renderApp(phone);
        expect(getStarControl('Canopy')).toHaveAccessibilityValue({ text: '4 stars' });
    });

    test('acceptance 3: tapping the fourth star again clears the rating', async () => {
        await renderPlayingApp();
        await pressStar('Canopy', 4);

        await pressStar('Canopy', 4);

        expect(getStarControl('Canopy')).toHaveAccessibilityValue({ text: 'Not rated' });
    });

    test('Undo restores a replaced rating', async () => {
        await renderPlayingApp();
        await pressStar('Canopy', 4);
        await pressStar('Canopy', 2);

        await pressButton('Undo');

        expect(getStarControl('Canopy')).toHaveAccessibilityValue({ text: '4 stars' });
    });

    test('a tap rates the track that was shown at touch-down', async () => {
        const { store } = await renderPlayingApp();
        const fifthStar = within(getStarControl('Canopy')).getByTestId('star-5');

        fireEvent(fifthStar, 'pressIn');
        await runEvent(() => store.dispatch(skipToNext()));
        await pressElement(fifthStar);

        expect(getStarsByTitle(store, 'Canopy')).toBe(5);
        expect(getStarsByTitle(store, 'Lichen')).toBe(0);
    });

    test('a screen reader adjusts the stars one at a time', async () => {
        await renderPlayingApp();

        fireEvent(getStarControl('Canopy'), 'accessibilityAction', {
            nativeEvent: { actionName: 'increment' },
        });
        await advanceTime();

        expect(getStarControl('Canopy')).toHaveAccessibilityValue({ text: '1 star' });
    });

    test('a tap sets the heart', async () => {
        await renderPlayingApp();

        await pressButton('Love Canopy', 'checkbox');

        expect(screen.getByRole('checkbox', { name: 'Love Canopy' })).toBeChecked();
    });

    test('a second tap clears the heart', async () => {
        await renderPlayingApp();
        await pressButton('Love Canopy', 'checkbox');

        await pressButton('Love Canopy', 'checkbox');

        expect(screen.getByRole('checkbox', { name: 'Love Canopy' })).not.toBeChecked();
    });

    test('a rating that cannot be saved says so', async () => {
        const { phone } = await renderPlayingApp();
        phone.services.storage.faults.failsWrites = true;

        await pressStar('Canopy', 4);

        expect(screen.getByText(/aren't saved yet/)).toBeOnTheScreen();
    });
});

describe('the queue sheet', () => {
    test('tapping a row plays that track', async () => {
        const { player } = await renderPlayingApp();
        await pressButton('Queue');

        await pressButton('Glaze');

        expect(player.state.currentItem?.title).toBe('Glaze');
    });

    test('a removed track does not play', async () => {
        const { player } = await renderPlayingApp();
        await pressButton('Queue');
        await pressButton('Edit');

        await pressButton('Remove Lichen from the queue');

        expect(player.state.upcomingItems.map(({ title }) => title)).toEqual(['Glaze']);
    });

    test('rows rate inline', async () => {
        const { store } = await renderPlayingApp();
        await pressButton('Queue');

        await pressStar('Glaze', 3);

        expect(getStarsByTitle(store, 'Glaze')).toBe(3);
    });
});

test('acceptance 11: autoplay "Resume last" continues at 1:30 after a cold launch', async () => {
    const { phone, store, player } = await renderPlayingApp();
    await pressButton('Pause');
    await runEvent(() => store.dispatch(seekTo(90_000)));
    await pressButton('Settings');
    await choosePickerOption('Autoplay on launch', 'Resume last');

    await renderApp(phone);

    expect(player.state).toMatchObject({ isPlaying: true, currentItem: { title: 'Canopy' } });
    expect(Math.floor(player.state.positionMs / 1000)).toBe(90);
    expect(screen.getByText('1:30')).toBeOnTheScreen();
});

test('after a failed read, "Try again" opens the stored ratings', async () => {
    const { phone } = await renderPlayingApp();
    await pressStar('Canopy', 4);
    phone.services.storage.faults.failsReads = true;
    await renderApp(phone);
    phone.services.storage.faults.failsReads = false;

    await pressButton('Try again');

    expect(getStarControl('Canopy')).toHaveAccessibilityValue({ text: '4 stars' });
});

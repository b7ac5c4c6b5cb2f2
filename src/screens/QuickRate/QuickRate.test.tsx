import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButton, pressStar } from '@dev/testing/interactions';
import { advanceTime, createTestPhone, renderApp, runEvent } from '@dev/testing/renderApp';
import { getStarsByTitle, getTrackByTitle, playAllTracks } from '@dev/testing/tracks';
import { pausePlayback, seekTo } from '@/store/playback/thunks';
import { selectPlayStats } from '@/store/playStats/selectors';
import { playStatsStored } from '@/store/playStats/slice';

const UNRATED_SONGS = [
    { title: 'Lichen', playCount: 2 },
    { title: 'Canopy', playCount: 9 },
];

/** Opens Quick Rate while the rated song "Glaze" is paused at 0:42. */
async function openQuickRate(unratedSongs = UNRATED_SONGS) {
    const phone = createTestPhone();
    phone.services.musicLibrary.setSongs([
        { title: 'Glaze' },
        ...unratedSongs.map(({ title }) => ({ title })),
    ]);
    const store = await renderApp(phone);
    await runEvent(() => {
        for (const { title, playCount } of unratedSongs) {
            store.dispatch(
                playStatsStored([[getTrackByTitle(store, title).id, { playCount, lastPlayedAt: null }]]),
            );
        }
        playAllTracks(store);
        store.dispatch(pausePlayback());
        store.dispatch(seekTo(42_000));
    });
    await pressStar('Glaze', 3);
    await pressButton('Settings');
    await pressButton('Insights and history');
    await pressButton('Quick Rate');
    return { phone, store, player: phone.services.player };
}

test('the most played unrated track starts a third of the way in', async () => {
    const { player } = await openQuickRate();

    expect(player.state).toMatchObject({
        isPlaying: true,
        positionMs: 60_000,
        currentItem: { title: 'Canopy' },
    });
});

test('rating 20 unrated tracks takes 20 taps', async () => {
    const songs = Array.from({ length: 20 }, (_, index) => ({
        title: `Song ${index}`,
        playCount: 20 - index,
    }));
    const { store } = await openQuickRate(songs);

    for (const { title } of songs) {
        await pressStar(title, 4);
    }

    expect(songs.map(({ title }) => getStarsByTitle(store, title))).toEqual(Array(20).fill(4));
    expect(screen.getByText('20 tracks rated')).toBeOnTheScreen();
});

test('Skip advances without rating', async () => {
    const { store, player } = await openQuickRate();

    await pressButton('Skip');

    expect(player.state.currentItem?.title).toBe('Lichen');
    expect(getStarsByTitle(store, 'Canopy')).toBe(0);
});

test('a screen reader speaks the next track', async () => {
    await openQuickRate();

    await pressButton('Skip');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Lichen, Test Artist');
});

test('Undo clears the last rating and returns to its track', async () => {
    const { store, player } = await openQuickRate();
    await pressStar('Canopy', 5);

    await pressButton('Undo');

    expect(player.state.currentItem?.title).toBe('Canopy');
    expect(getStarsByTitle(store, 'Canopy')).toBe(0);
});

test('an excerpt counts as no play', async () => {
    const { store } = await openQuickRate();

    await advanceTime(40_000);

    expect(selectPlayStats(store.getState(), getTrackByTitle(store, 'Canopy')).playCount).toBe(9);
});

test('leaving restores the earlier queue and position', async () => {
    await openQuickRate();

    await pressButton('Close');
    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Glaze' })).toBeOnTheScreen();
    expect(screen.getByText('0:42')).toBeOnTheScreen();
});

test('the earlier queue and position return after a kill', async () => {
    const { phone } = await openQuickRate();

    await renderApp(phone);

    expect(screen.getByRole('heading', { name: 'Glaze' })).toBeOnTheScreen();
    expect(screen.getByText('0:42')).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressElement, pressStar, typeText } from '@dev/testing/interactions';
import {
    chooseMenuAction,
    getRowTitles,
    LIBRARY_SONGS,
    openTab,
    rateTracks,
    renderLibrary,
} from '@dev/testing/library';
import { advanceTime } from '@dev/testing/renderApp';
import { RESCAN_DEBOUNCE_MS } from '@/store/library/listeners';

async function renderAlbumPage(songs = LIBRARY_SONGS) {
    const app = await renderLibrary(songs);
    await openTab('Albums');
    await pressButton('Understory');
    return app;
}

test('an album shows the average of its rated tracks', async () => {
    const { store } = await renderLibrary();
    await openTab('Albums');

    await rateTracks(store, { Canopy: { stars: 4 } });

    expect(screen.getByRole('button', { name: 'Understory' })).toHaveAccessibilityValue({
        text: 'Fern Radio · 4.0 average',
    });
});

test('albums are found by artist', async () => {
    await renderLibrary();
    await openTab('Albums');

    await typeText('Search albums', 'kilns');

    expect(screen.getByText('Doorways')).toBeOnTheScreen();
    expect(screen.queryByText('Understory')).toBeNull();
});

describe('an album page', () => {
    test('opens once on a double tap', async () => {
        await renderLibrary();
        await openTab('Albums');
        const albumCard = screen.getByRole('button', { name: 'Understory' });

        fireEvent.press(albumCard);
        await pressElement(albumCard);
        await pressButton('Back');

        expect(screen.getByRole('heading', { name: 'Albums' })).toBeOnTheScreen();
    });

    test('plays in track order', async () => {
        const { player } = await renderAlbumPage();

        await pressButton('Play');

        expect(player.state).toMatchObject({
            currentItem: { title: 'Lichen' },
            upcomingItems: [{ title: 'Canopy' }],
        });
    });

    test('shuffles the album', async () => {
        const { store } = await renderAlbumPage();

        await pressButton('Shuffle');

        expect(store.getState().queue).toMatchObject({ isShuffled: true, sourceName: 'Understory' });
    });

    test('updates its average after each rating', async () => {
        await renderAlbumPage();

        await pressStar('Lichen', 5);
        await pressStar('Canopy', 4);

        expect(screen.getByText('2 of 2 rated · 4.5 average')).toBeOnTheScreen();
    });

    test('summarizes a list of more than one chunk', async () => {
        await renderAlbumPage(
            Array.from({ length: 2500 }, (_, index) => ({ title: `Part ${index}`, album: 'Understory' })),
        );

        await pressStar('Part 0', 3);

        expect(screen.getByText('1 of 2,500 rated · 3.0 average')).toBeOnTheScreen();
    });

    test('"Rate album" rates every track', async () => {
        await renderAlbumPage();

        await chooseMenuAction('Rate album');
        await pressStar('2 tracks', 3);

        expect(screen.getByText('2 of 2 rated · 3.0 average')).toBeOnTheScreen();
    });

    test('starts Quick Rate on its unrated tracks', async () => {
        const { player } = await renderAlbumPage();
        await pressStar('Lichen', 5);

        await pressButton('Quick Rate 1 unrated track');

        expect(player.state.currentItem?.title).toBe('Canopy');
    });

    test('has a heading for each of several discs', async () => {
        await renderAlbumPage(
            [1, 1, 2].map((discNumber, index) => ({
                title: `Part ${index}`,
                album: 'Understory',
                discNumber,
                trackNumber: index + 1,
            })),
        );

        expect(screen.getAllByRole('heading', { name: /^Disc [12]$/ })).toHaveLength(2);
    });

    test('says so when the album leaves the library', async () => {
        const { phone } = await renderAlbumPage();

        phone.services.musicLibrary.setSongs([]);
        await advanceTime(RESCAN_DEBOUNCE_MS * 2);

        expect(screen.getByText('No longer here')).toBeOnTheScreen();
    });

    test('opens from the page of its artist', async () => {
        await renderLibrary([...LIBRARY_SONGS, { title: 'Spore', artist: 'Fern Radio', album: 'Singles' }]);
        await openTab('Artists');
        await pressButton('Fern Radio');
        expect(getRowTitles()).toEqual(['Spore', 'Lichen', 'Canopy']);

        await pressElement(screen.getByLabelText('Understory'));

        expect(getRowTitles()).toEqual(['Lichen', 'Canopy']);
    });
});

import { screen } from '@testing-library/react-native';
import { getStarControl, pressButton, pressStar, typeText } from '@dev/testing/interactions';
import {
    addImportedTrack,
    chooseMenuAction,
    getRowTitles,
    LIBRARY_SONGS,
    openTab,
    rateTracks,
    renderLibrary,
} from '@dev/testing/library';
import { advanceTime, createTestPhone, renderApp } from '@dev/testing/renderApp';
import { getStarsByTitle } from '@dev/testing/tracks';
import { RESCAN_DEBOUNCE_MS } from '@/store/library/listeners';

async function chooseSort(label: string) {
    await pressButton('Sort by');
    await pressButton(label, 'radio');
}

test('tapping a row plays from that point', async () => {
    const { player } = await renderLibrary();

    await pressButton('Glaze');

    expect(player.state).toMatchObject({
        isPlaying: true,
        currentItem: { title: 'Glaze' },
        upcomingItems: [{ title: 'Lichen' }],
    });
});

test('a row rates inline', async () => {
    await renderLibrary();

    await pressStar('Glaze', 3);

    expect(getStarControl('Glaze')).toHaveAccessibilityValue({ text: '3 stars' });
});

test.each(['Back', 'Open Now Playing'])('"%s" returns to Now Playing from any tab', async (buttonName) => {
    await renderLibrary();
    await pressButton('Glaze');
    await openTab('Artists');

    await pressButton(buttonName);

    expect(screen.getByText('Playing from')).toBeOnTheScreen();
});

test('imported files are listed without library access', async () => {
    const phone = createTestPhone();
    phone.services.musicLibrary.setAccess('denied');
    const { store } = await renderLibrary(LIBRARY_SONGS, phone);

    await addImportedTrack(store, 'Field Recording');

    expect(getRowTitles()).toEqual(['Field Recording']);
});

test('an empty library leads to Files', async () => {
    await renderLibrary([]);

    await pressButton('Go to Files');

    expect(screen.getByRole('heading', { name: 'Files' })).toBeOnTheScreen();
});

describe('search', () => {
    test('narrows the list', async () => {
        await renderLibrary();

        await typeText('Search 3 songs', 'fern');

        expect(getRowTitles()).toEqual(['Canopy', 'Lichen']);
    });

    test('names the correction of a typo', async () => {
        await renderLibrary();

        await typeText('Search 3 songs', 'canpoy');

        expect(screen.getByText('Showing results for “canopy”')).toBeOnTheScreen();
    });

    test('says when nothing is found', async () => {
        await renderLibrary();

        await typeText('Search 3 songs', 'xylophone');

        expect(screen.getByText('No results')).toBeOnTheScreen();
    });
});

describe('filters and sorting', () => {
    test.each([
        ['Unrated', 'Canopy'],
        ['4 stars and up', 'Glaze'],
        ['Loved', 'Lichen'],
    ])('the chip "%s" leaves %s', async (chipName, expectedTitle) => {
        const { store } = await renderLibrary();
        await rateTracks(store, { Glaze: { stars: 4 }, Lichen: { stars: 3, love: 'love' } });

        await pressButton(chipName, 'radio');

        expect(getRowTitles()).toEqual([expectedTitle]);
    });

    test('the source chip can leave only files', async () => {
        const { store } = await renderLibrary();
        await addImportedTrack(store, 'Field Recording');

        await pressButton('All sources');
        await pressButton('Files only', 'radio');

        expect(getRowTitles()).toEqual(['Field Recording']);
    });

    test('a filter that leaves nothing can be cleared', async () => {
        await renderLibrary();
        await pressButton('Loved', 'radio');

        await pressButton('Clear filters');

        expect(getRowTitles()).toHaveLength(3);
    });

    test('the sort persists after a restart', async () => {
        const { phone } = await renderLibrary();
        await chooseSort('Artist');

        await renderApp(phone);
        await pressButton('Library');

        expect(getRowTitles()).toEqual(['Lichen', 'Canopy', 'Glaze']);
    });
});

describe('a rated row', () => {
    async function rateInUnratedList() {
        const app = await renderLibrary();
        await pressButton('Unrated', 'radio');
        await pressStar('Glaze', 4);
        return app;
    }

    test('stays in a filtered list', async () => {
        await rateInUnratedList();

        expect(getRowTitles()).toEqual(['Canopy', 'Glaze', 'Lichen']);
    });

    test('keeps its index in a list sorted by rating', async () => {
        await renderLibrary();
        await chooseSort('Rating');

        await pressStar('Lichen', 5);

        expect(getRowTitles()).toEqual(['Canopy', 'Glaze', 'Lichen']);
    });

    test('stays through a rescan', async () => {
        const { phone } = await rateInUnratedList();

        phone.services.musicLibrary.setSongs(LIBRARY_SONGS.map((song) => ({ ...song, year: 2020 })));
        await advanceTime(RESCAN_DEBOUNCE_MS * 2);

        expect(getRowTitles()).toEqual(['Canopy', 'Glaze', 'Lichen']);
    });

    test('leaves on "Update list"', async () => {
        await rateInUnratedList();

        await pressButton('Update list');

        expect(getRowTitles()).toEqual(['Canopy', 'Lichen']);
    });

    test('has left when the tab opens again', async () => {
        await rateInUnratedList();

        await openTab('Albums');
        await openTab('Songs');

        expect(getRowTitles()).toEqual(['Canopy', 'Lichen']);
    });
});

describe('selection', () => {
    test('rates the selected rows together', async () => {
        const { store } = await renderLibrary();
        await chooseMenuAction('Select tracks');
        await pressButton('Canopy');
        await pressButton('Lichen');

        await pressButton('Rate');
        await pressStar('2 tracks', 5);

        expect(getRowTitles().map((title) => getStarsByTitle(store, title))).toEqual([5, 0, 5]);
    });

    test('"Select all" takes only the search results', async () => {
        await renderLibrary();
        await typeText('Search 3 songs', 'fern');
        await chooseMenuAction('Select tracks');

        await pressButton('Select all');

        expect(screen.getByText('2 selected')).toBeOnTheScreen();
    });

    test('a second tap deselects a row', async () => {
        await renderLibrary();
        await chooseMenuAction('Select tracks');
        await pressButton('Canopy');

        await pressButton('Canopy');

        expect(screen.getByRole('button', { name: 'Rate' })).toBeDisabled();
    });
});

test('Quick Rate starts on the unrated songs', async () => {
    const { store } = await renderLibrary();
    await rateTracks(store, { Canopy: { stars: 3 } });

    await pressButton('Quick Rate');

    expect(screen.getByText(/2 to go/)).toBeOnTheScreen();
});

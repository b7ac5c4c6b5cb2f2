import { screen } from '@testing-library/react-native';
import { generateSongs } from '@dev/demo/generateSongs';
import { pressButton, pressStar } from '@dev/testing/interactions';
import {
    chooseMenuAction,
    getRowTitles,
    LIBRARY_SONGS,
    openTab,
    rateTracks,
    renderLibrary,
} from '@dev/testing/library';
import { renderApp, runEvent } from '@dev/testing/renderApp';
import { createSmartPlaylist, type Criteria } from '@/domain/smartPlaylists/smartPlaylist';
import { TEMPLATES } from '@/domain/smartPlaylists/templates';
import { smartPlaylistStored } from '@/store/smartPlaylists/slice';

async function openSmartPlaylist() {
    await openTab('Playlists');
    await pressButton('Smart Mix');
}

async function renderSmartPlaylist(criteria: Partial<Criteria>, songs = LIBRARY_SONGS) {
    const app = await renderLibrary(songs);
    await runEvent(() => app.store.dispatch(smartPlaylistStored(createSmartPlaylist('Smart Mix', criteria))));
    await openSmartPlaylist();
    return app;
}

test('an empty result shows "No tracks match these rules"', async () => {
    await renderSmartPlaylist(TEMPLATES.topRated);

    expect(screen.getByText('No tracks match these rules')).toBeOnTheScreen();
});

test('a track that starts to match is appended, so that no row moves', async () => {
    const { store } = await renderSmartPlaylist(TEMPLATES.topRated);
    await rateTracks(store, { Lichen: { stars: 4 } });

    await rateTracks(store, { Canopy: { stars: 5 } });

    expect(getRowTitles()).toEqual(['Lichen', 'Canopy']);
});

describe('a row that stops matching', () => {
    async function rateFirstUnratedRow() {
        const app = await renderSmartPlaylist(TEMPLATES.unrated);
        await pressStar('Canopy', 3);
        return app;
    }

    test('stays in position', async () => {
        await rateFirstUnratedRow();

        expect(getRowTitles()).toEqual(['Canopy', 'Glaze', 'Lichen']);
    });

    test('leaves on "Update list"', async () => {
        await rateFirstUnratedRow();

        await pressButton('Update list');

        expect(getRowTitles()).toEqual(['Glaze', 'Lichen']);
    });

    test('is left out by Play', async () => {
        const { player } = await rateFirstUnratedRow();

        await pressButton('Play');

        expect(player.state.currentItem?.title).toBe('Glaze');
    });
});

describe('a random order', () => {
    test('holds after a restart', async () => {
        const { phone } = await renderSmartPlaylist({ sort: 'random' }, generateSongs(200, 1));
        const expectedTitles = getRowTitles();

        await renderApp(phone);
        await pressButton('Library');
        await openSmartPlaylist();

        expect(getRowTitles()).toEqual(expectedTitles);
    });

    test('changes on "Reshuffle"', async () => {
        await renderSmartPlaylist({ sort: 'random' }, generateSongs(200, 1));
        const earlierTitles = getRowTitles();

        await chooseMenuAction('Reshuffle');

        expect(getRowTitles()).not.toEqual(earlierTitles);
    });
});

test('edited rules apply to the open page', async () => {
    await renderSmartPlaylist(TEMPLATES.topRated);

    await pressButton('Edit rules');
    await pressButton('Remove rule 1');
    await pressButton('Save');

    expect(getRowTitles()).toEqual(['Canopy', 'Glaze', 'Lichen']);
});

test('deleting the last smart playlist brings the templates back', async () => {
    await renderSmartPlaylist({});

    await chooseMenuAction('Delete playlist');
    await pressButton('Delete');

    expect(
        screen.getAllByRole('button', { name: /^(Top Rated|Unrated|Loved|Forgotten Favorites)$/ }),
    ).toHaveLength(4);
});

import { fireEvent, screen } from '@testing-library/react-native';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { pressButton, typeText } from '@dev/testing/interactions';
import {
    chooseMenuAction,
    chooseTrackAction,
    getRowTitles,
    LIBRARY_SONGS,
    openTab,
    renderLibrary,
} from '@dev/testing/library';
import { advanceTime, runEvent } from '@dev/testing/renderApp';
import { RESCAN_DEBOUNCE_MS } from '@/store/library/listeners';
import { saveSharedList } from '@/store/sharedLists/thunks';

/** Creates the playlist Mix with Lichen and Canopy, and stays on its page. */
async function renderPlaylistPage() {
    const app = await renderLibrary();
    await openTab('Playlists');
    await pressButton('New playlist');
    await typeText('Name', 'Mix');
    await pressButton('Create');
    await pressButton('Add tracks');
    await pressButton('Lichen');
    await pressButton('Canopy');
    await pressButton('Close');
    return app;
}

describe("the user's playlist", () => {
    test('lists songs in the order in which they were added', async () => {
        await renderPlaylistPage();

        expect(getRowTitles()).toEqual(['Lichen', 'Canopy']);
    });

    test('can be renamed', async () => {
        await renderPlaylistPage();

        await chooseMenuAction('Rename');
        await typeText('Name', 'Road Trip');
        await pressButton('Save');

        await pressButton('Back');
        expect(screen.getByRole('button', { name: 'Road Trip' })).toHaveAccessibilityValue({
            text: '2 tracks',
        });
    });

    test('can be reordered', async () => {
        await renderPlaylistPage();
        await chooseMenuAction('Reorder or remove tracks');

        fireEvent(screen.getByRole('button', { name: 'Canopy' }), 'accessibilityAction', {
            nativeEvent: { actionName: 'Move up' },
        });

        await pressButton('Close');
        expect(getRowTitles()).toEqual(['Canopy', 'Lichen']);
    });

    test('loses a song on "Remove from playlist"', async () => {
        await renderPlaylistPage();

        await chooseTrackAction('Lichen', 'Remove from playlist');

        expect(getRowTitles()).toEqual(['Canopy']);
    });

    test('says when an added song is already in it', async () => {
        await renderPlaylistPage();

        await chooseTrackAction('Lichen', 'Add to playlist');
        await pressButton('Mix');

        expect(screen.getByText('Already in Mix')).toBeOnTheScreen();
    });

    test('is deleted after a confirmation', async () => {
        await renderPlaylistPage();

        await chooseMenuAction('Delete playlist');
        await pressButton('Delete');

        expect(screen.getByRole('heading', { name: 'My playlists' })).toBeOnTheScreen();
        expect(screen.queryByText('Mix')).toBeNull();
    });

    test('counts the songs that a scan did not find', async () => {
        const { phone } = await renderPlaylistPage();

        phone.services.musicLibrary.setSongs(LIBRARY_SONGS.slice(0, 1));
        await advanceTime(RESCAN_DEBOUNCE_MS * 2);

        expect(screen.getByText("1 track isn't on this phone right now")).toBeOnTheScreen();
    });
});

describe('playlists of the system library', () => {
    async function renderLibraryPlaylists() {
        // Only the iOS library has playlists.
        const device = createTestDevice('ios');
        device.services.musicLibrary.setPlaylists([
            { name: 'Slow Mornings', songIndexes: [2, 0, 2] },
            { name: 'Night Drive', songIndexes: [1] },
        ]);
        await renderLibrary(LIBRARY_SONGS, device);
        await openTab('Playlists');
    }

    test('keep their order and their repeats', async () => {
        await renderLibraryPlaylists();

        await pressButton('Slow Mornings');

        expect(getRowTitles()).toEqual(['Glaze', 'Lichen', 'Glaze']);
    });

    test('are found by name', async () => {
        await renderLibraryPlaylists();

        await typeText('Search playlists', 'drive');

        expect(screen.getByText('Night Drive')).toBeOnTheScreen();
        expect(screen.queryByText('Slow Mornings')).toBeNull();
    });
});

test('"Import shared ratings" opens Import Share', async () => {
    await renderLibrary();
    await openTab('Playlists');

    await pressButton('Import shared ratings');

    expect(screen.getByRole('heading', { name: 'Import Share' })).toBeOnTheScreen();
});

test('a shared list opens from Playlists', async () => {
    const { store } = await renderLibrary();
    const items = [{ title: 'Pier Nine', artist: 'Harbor Lights', stars: 5, love: 'none' as const }];
    await runEvent(() => store.dispatch(saveSharedList({ id: 'list', label: 'Maya', receivedAt: 0, items })));
    await openTab('Playlists');

    await pressButton('Shared from Maya');

    expect(screen.getByText('Pier Nine')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { pressButton, typeText } from '@dev/testing/interactions';
import {
    chooseMenuAction,
    chooseTrackAction,
    getRowTitles,
    openTab,
    renderLibrary,
} from '@dev/testing/library';
import { renderApp } from '@dev/testing/renderApp';

test('the sheet opens on Now Playing before any navigation', async () => {
    const { phone } = await renderLibrary();
    await pressButton('Glaze');
    await renderApp(phone);

    await pressButton('More');

    expect(screen.getByRole('button', { name: 'Go to album' })).toBeOnTheScreen();
});

test.each([
    ['Play next', ['Canopy', 'Lichen']],
    ['Add to queue', ['Lichen', 'Canopy']],
])('after "%s" the upcoming tracks are %j', async (actionTitle, expectedTitles) => {
    const { player } = await renderLibrary();
    await pressButton('Glaze');

    await chooseTrackAction('Canopy', actionTitle);

    expect(player.state.upcomingItems.map((item) => item.title)).toEqual(expectedTitles);
});

test('"Add to playlist" can create the playlist', async () => {
    await renderLibrary();

    await chooseTrackAction('Canopy', 'Add to playlist');
    await pressButton('New playlist');
    await typeText('Name', 'Mix');
    await pressButton('Create');

    await openTab('Playlists');
    await pressButton('Mix');
    expect(getRowTitles()).toEqual(['Canopy']);
});

test('Back returns from "Go to album" to the list where it was chosen', async () => {
    await renderLibrary();
    await chooseTrackAction('Canopy', 'Go to album');
    expect(screen.getByRole('heading', { name: 'Understory' })).toBeOnTheScreen();

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Songs' })).toBeOnTheScreen();
});

test('"Go to artist" works from Now Playing', async () => {
    await renderLibrary();
    await pressButton('Glaze');
    await pressButton('Open Now Playing');

    await chooseMenuAction('Go to artist');

    expect(screen.getByRole('heading', { name: 'The Paper Kilns' })).toBeOnTheScreen();
});

test('a track without an album offers no "Go to album"', async () => {
    await renderLibrary([{ title: 'Demo' }]);
    await pressButton('Demo');
    await pressButton('Open Now Playing');

    await pressButton('More');

    expect(screen.getByRole('button', { name: /^Go to/ })).toHaveAccessibleName('Go to artist');
});

test('"Share ratings" opens Share Ratings', async () => {
    await renderLibrary();

    await chooseTrackAction('Canopy', 'Share ratings');

    expect(screen.getByRole('heading', { name: 'Share Ratings' })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { generateSongs } from '@dev/demo/generateSongs';
import { pressButton, pressStar, type TestElement } from '@dev/testing/interactions';
import { openTab, renderLibrary } from '@dev/testing/library';
import { advanceTime } from '@dev/testing/renderApp';

const FIRST_TITLE = 'Aardvark';
const SONGS = [{ title: FIRST_TITLE, addedAt: Date.now() + 60_000 }, ...generateSongs(49_999, 1)];

/** Returns the accessibility label of the nearest control around `element`. */
function getControlLabel(element: TestElement): string {
    const label = element.props['aria-label'] ?? element.props.label;
    return label ?? (element.parent ? getControlLabel(element.parent) : 'outside any control');
}

/** Runs `action`, and names the controls of the track list in which an element got new props from a render. */
async function listRenderedControls(action: () => Promise<void>): Promise<string[]> {
    const listElements = () => screen.getByTestId('track-list').findAll(() => true);
    const earlierProps = new Set(listElements().map((element) => element.props));
    await action();
    const renderedElements = listElements().filter((element) => !earlierProps.has(element.props));
    return Array.from(new Set(renderedElements.map(getControlLabel)));
}

describe('at 50,000 tracks', () => {
    test('a rating tap re-renders only the stars of that track', async () => {
        await renderLibrary(SONGS);
        await pressButton('Unrated', 'radio');

        const renderedControls = await listRenderedControls(() => pressStar(FIRST_TITLE, 4));

        expect(renderedControls).toEqual([`Rating for ${FIRST_TITLE}`]);
    });

    test('a rating tap in a smart playlist re-renders no other row', async () => {
        await renderLibrary(SONGS);
        await openTab('Playlists');
        await pressButton('Unrated');
        await pressButton('Save');
        await pressButton('Unrated');
        // The list mounts once the playlist is evaluated, and adds its off-screen rows after that.
        await advanceTime();

        const renderedControls = await listRenderedControls(() => pressStar(FIRST_TITLE, 4));

        expect(renderedControls.filter((label) => /^(Rating for|Love) /.test(label))).toEqual([
            `Rating for ${FIRST_TITLE}`,
        ]);
    });

    test('a playback tick re-renders no list', async () => {
        const { player } = await renderLibrary(SONGS);
        await pressButton(FIRST_TITLE);

        const renderedControls = await listRenderedControls(() => advanceTime(2000));

        expect(player.state.positionMs).toBeGreaterThan(0);
        expect(renderedControls).toEqual([]);
    });

    test('playing from a row hands the player at most 25 items', async () => {
        const { store, player } = await renderLibrary(SONGS);

        await pressButton(FIRST_TITLE);

        expect(store.getState().queue.trackIds).toHaveLength(50_000);
        expect([player.state.currentItem, ...player.state.upcomingItems].length).toBeLessThanOrEqual(25);
    });
});

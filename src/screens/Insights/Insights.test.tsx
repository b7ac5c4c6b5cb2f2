import { screen } from '@testing-library/react-native';
import { pressButton } from '@dev/testing/interactions';
import { addImportedTrack } from '@dev/testing/library';
import { createTestPhone, renderApp, runEvent } from '@dev/testing/renderApp';
import { getStarsByTitle, getTrackByTitle } from '@dev/testing/tracks';
import type { RatingOrigin, RatingValues } from '@/domain/ratings/rating';
import { renameImportedTrack } from '@/store/importedTracks/thunks';
import { editRatings } from '@/store/ratings/thunks';

const SONGS = [
    ...['Canopy', 'Lichen', 'Moss Code'].map((title) => ({
        title,
        artist: 'Fern Radio',
        album: 'Understory',
    })),
    { title: 'Glaze', artist: 'The Paper Kilns', album: 'Doorways' },
];

async function openInsights() {
    const phone = createTestPhone();
    phone.services.musicLibrary.setSongs(SONGS);
    const store = await renderApp(phone);
    await pressButton('Settings');
    await pressButton('Insights and history');

    function rateSongs(titles: string[], values: Partial<RatingValues>, origin: RatingOrigin = 'phone') {
        const edits = titles.map((title) => ({ target: getTrackByTitle(store, title), values }));
        return runEvent(() => store.dispatch(editRatings(edits, origin)));
    }
    return { store, rateSongs };
}

describe('Insights', () => {
    test('shows the share of the library that is rated', async () => {
        const { rateSongs } = await openInsights();

        await rateSongs(['Canopy'], { stars: 4 });

        expect(screen.getByText('25%')).toBeOnTheScreen();
    });

    test('a bar of the chart leads to its tracks', async () => {
        const { rateSongs } = await openInsights();
        await rateSongs(['Canopy'], { stars: 4 });
        await rateSongs(['Glaze'], { stars: 2 });

        await pressButton('4 stars');

        expect(screen.getByText('Canopy')).toBeOnTheScreen();
        expect(screen.queryByText('Glaze')).toBeNull();
    });

    test('ranks only artists with at least three rated tracks', async () => {
        const { rateSongs } = await openInsights();

        await rateSongs(['Canopy', 'Lichen', 'Moss Code'], { stars: 3 });
        await rateSongs(['Glaze'], { stars: 5 });

        expect(screen.getByText('Fern Radio')).toBeOnTheScreen();
        expect(screen.queryByText('The Paper Kilns')).toBeNull();
    });
});

describe('History', () => {
    test('lists a change with its origin and its old and new value', async () => {
        const { rateSongs } = await openInsights();
        await rateSongs(['Canopy'], { stars: 4 }, 'widget');

        await pressButton('History', 'radio');

        expect(screen.getByText(/^Widget · /)).toBeOnTheScreen();
        expect(screen.getByLabelText('From Not rated to 4 stars')).toBeOnTheScreen();
    });

    test('lists a renamed file under its new name', async () => {
        const { store, rateSongs } = await openInsights();
        await addImportedTrack(store, 'Take 1');
        await rateSongs(['Take 1'], { stars: 4 });
        await runEvent(() =>
            store.dispatch(renameImportedTrack(getTrackByTitle(store, 'Take 1').id, 'Lullaby')),
        );

        await pressButton('History', 'radio');

        expect(screen.getByText('Lullaby')).toBeOnTheScreen();
    });

    test('Revert restores every track of a batch', async () => {
        const { store, rateSongs } = await openInsights();
        await rateSongs(['Canopy'], { stars: 2 });
        await rateSongs(['Canopy', 'Lichen'], { stars: 5 });
        await pressButton('History', 'radio');

        await pressButton(/^2 tracks/);
        await pressButton('Revert');

        expect([getStarsByTitle(store, 'Canopy'), getStarsByTitle(store, 'Lichen')]).toEqual([2, 0]);
    });

    test('a dislike is not listed while sync is off', async () => {
        const { rateSongs } = await openInsights();
        await rateSongs(['Canopy'], { love: 'dislike' });

        await pressButton('History', 'radio');

        expect(screen.getByText('No changes yet')).toBeOnTheScreen();
    });
});

import { getStarsByTitle, getTrackByTitle, launchWithSongs } from '@dev/testing/tracks';
import { listHistoryEntries } from '@/domain/history/history';
import { selectShownRating } from '../ratings/selectors';
import { rateBatch, setStars, toggleLove } from '../ratings/tapThunks';
import { applyInitialRatings, editRatings } from '../ratings/thunks';
import { settingsChanged } from '../settings/slice';
import { selectAllTracks } from '../tracks/selectors';
import { revertHistoryEntry, undoNoticedChange } from './thunks';

async function launchWithTracks() {
    const { store } = await launchWithSongs(['Canopy', 'Lichen']);
    const tracks = selectAllTracks(store.getState());
    const edits = tracks.map((target) => ({ target, values: { stars: 3 } }));
    return { store, tracks, edits, canopy: getTrackByTitle(store, 'Canopy') };
}

test('Undo of a batch restores the earlier rating of each track', async () => {
    const { store, tracks, canopy } = await launchWithTracks();
    store.dispatch(setStars(canopy, 2));
    await store.dispatch(rateBatch(tracks, { stars: 5 }, 'Rated'));

    store.dispatch(undoNoticedChange());

    expect(tracks.map(({ title }) => getStarsByTitle(store, title))).toEqual([2, 0]);
});

test('reverting a batch skips a track that was rated again', async () => {
    const { store, tracks, edits, canopy } = await launchWithTracks();
    store.dispatch(editRatings(edits, 'phone', 'batch'));
    store.dispatch(setStars(canopy, 5));

    await store.dispatch(revertHistoryEntry('batch'));

    expect(tracks.map(({ title }) => getStarsByTitle(store, title))).toEqual([5, 0]);
});

test('reverting stars keeps a heart that was set later', async () => {
    const { store, edits, canopy } = await launchWithTracks();
    store.dispatch(editRatings(edits, 'phone', 'batch'));
    store.dispatch(toggleLove(canopy, 'love'));

    await store.dispatch(revertHistoryEntry('batch'));

    expect(selectShownRating(store.getState(), canopy.ratingKey)).toMatchObject({ stars: 0, love: 'love' });
});

test('a revert waits to sync like any change', async () => {
    const { store, edits, canopy } = await launchWithTracks();
    store.dispatch(editRatings(edits, 'phone', 'batch'));
    store.dispatch(settingsChanged({ syncEnabled: true }));

    store.dispatch(revertHistoryEntry('batch'));

    expect(selectShownRating(store.getState(), canopy.ratingKey)).toMatchObject({
        stars: 0,
        syncState: 'pending',
    });
});

test('undoing an import is stamped 1 ms after the imported value', async () => {
    const { store, edits, canopy } = await launchWithTracks();
    store.dispatch(applyInitialRatings(edits, 'import', 'import'));

    await store.dispatch(revertHistoryEntry('import'));

    expect(selectShownRating(store.getState(), canopy.ratingKey)).toMatchObject({ stars: 0, updatedAt: 2 });
});

test('an undone import can be imported again', async () => {
    const { store, edits } = await launchWithTracks();
    store.dispatch(applyInitialRatings(edits, 'import', 'import'));
    await store.dispatch(revertHistoryEntry('import'));

    store.dispatch(applyInitialRatings(edits, 'import'));

    expect(getStarsByTitle(store, 'Canopy')).toBe(3);
});

test("a rating from a file's tags is not listed as a change", async () => {
    const { store, edits } = await launchWithTracks();

    store.dispatch(applyInitialRatings(edits, 'tags'));

    expect(listHistoryEntries(store.getState().history)).toEqual([]);
});

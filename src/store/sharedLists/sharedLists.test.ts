import { SETTLE_MS } from '@dev/testing/createTestDevice';
import { createSharedItem, generateSharedItems } from '@dev/testing/shares';
import { launchWithSongs } from '@dev/testing/tracks';
import { selectSharedLists, loadSharedListTracks } from './selectors';
import { sharedListDeleted } from './slice';
import { saveSharedList } from './thunks';

const LONG_LIST = { id: 'long-12000', label: 'Maya', receivedAt: 1, items: generateSharedItems(12_000) };

async function launchWithList(list = LONG_LIST) {
    const app = await launchWithSongs(['Canopy', 'Lichen']);
    app.store.dispatch(saveSharedList(list));
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    return app;
}

test('a list that is written in steps is whole after a restart', async () => {
    const { device } = await launchWithList();

    const store = await device.launchApp();

    expect(selectSharedLists(store.getState())).toEqual([LONG_LIST]);
});

test('saving a list again keeps the first copy', async () => {
    const { store } = await launchWithList();

    await store.dispatch(saveSharedList({ ...LONG_LIST, receivedAt: 2 }));

    expect(selectSharedLists(store.getState())).toEqual([LONG_LIST]);
});

test('a save that the end of the process interrupts leaves nothing behind', async () => {
    const { device, store } = await launchWithSongs([]);
    const { setMany } = device.services.storage;
    jest.spyOn(device.services.storage, 'setMany').mockImplementationOnce((rows) =>
        setMany(rows).then(device.killApp),
    );
    store.dispatch(saveSharedList(LONG_LIST));
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    expect(await device.services.storage.getAllKeys()).toContain('sharedListItems/long-12000/0');

    await device.launchApp();

    expect(await device.services.storage.getAllKeys()).not.toContainEqual(
        expect.stringMatching(/^sharedList/),
    );
});

test('deleting a list removes its rows from storage', async () => {
    const { services, store } = await launchWithList();

    store.dispatch(sharedListDeleted(LONG_LIST.id));
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect(await services.storage.getAllKeys()).not.toContainEqual(expect.stringMatching(/^sharedList/));
});

test("a list's tracks are the items that the device has, whatever their case and accents", async () => {
    const items = ['LÍCHEN', 'Missing', 'canopy'].map((title) => createSharedItem({ title }));
    const { store } = await launchWithList({ ...LONG_LIST, items });

    const tracks = await loadSharedListTracks(store.getState(), LONG_LIST.id);

    expect(tracks?.map(({ title }) => title)).toEqual(['Lichen', 'Canopy']);
});

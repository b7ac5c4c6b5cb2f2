import { corruptRows } from '@dev/testing/storage';
import { launchWithSongs, playAllTracks } from '@dev/testing/tracks';
import { flushStorage } from '../storage/thunks';
import { selectCurrentTrack } from './selectors';
import { toggleShuffle } from './thunks';

const TITLES = Array.from({ length: 600 }, (_, index) => `Song ${index}`);

test('a queue that lost its current entry starts at its first track', async () => {
    const { device, store } = await launchWithSongs(TITLES);
    playAllTracks(store, 550);
    await store.dispatch(flushStorage());
    await corruptRows(device, 'queue/trackIds/2');

    const restartedStore = await device.launchApp();

    expect(selectCurrentTrack(restartedStore.getState())?.title).toBe('Song 0');
});

test('a queue that lost its unshuffled order keeps its track when shuffle is turned off', async () => {
    const { device, store } = await launchWithSongs(TITLES);
    playAllTracks(store, 550);
    store.dispatch(toggleShuffle());
    await store.dispatch(flushStorage());
    await corruptRows(device, 'queue/unshuffledTrackIds/2');
    const restartedStore = await device.launchApp();

    restartedStore.dispatch(toggleShuffle());

    expect(selectCurrentTrack(restartedStore.getState())?.title).toBe('Song 550');
});

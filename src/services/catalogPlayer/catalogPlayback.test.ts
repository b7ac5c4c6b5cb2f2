import { createFakeNativeCatalogPlayer } from '@dev/fakes/musicLibrary/createFakeNativeCatalogPlayer';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { playAllTracks } from '@dev/testing/tracks';
import { selectIsPlaying, selectPositionMs } from '@/store/playback/slice';
import { cueTrack, pausePlayback, seekTo, skipToNext } from '@/store/playback/thunks';
import { selectCurrentTrack } from '@/store/queue/selectors';
import { repeatModeCycled } from '@/store/queue/slice';
import { combinePlayers } from './combinePlayers';
import { createCatalogPlayer } from './createCatalogPlayer';

const SONG_MS = 10_000;
const STEP_MS = 1000;
const CATALOG = { 'Stream A': SONG_MS, 'Stream B': SONG_MS };

/** Plays `titles` through the store. Those that start with "Stream" are catalog tracks. */
async function playQueue(titles: string[]) {
    const device = createTestDevice();
    const { services } = device;
    const urlPlayer = services.player;
    const nativePlayer = createFakeNativeCatalogPlayer(CATALOG);
    services.player = { ...urlPlayer, ...combinePlayers(urlPlayer, createCatalogPlayer(nativePlayer)) };
    services.musicLibrary.setSongs(
        titles.map((title) => ({
            title,
            durationMs: SONG_MS,
            ...(title.startsWith('Stream') && { url: null, catalogId: title }),
        })),
    );
    const store = await device.launchApp();
    playAllTracks(store);
    await jest.advanceTimersByTimeAsync(STEP_MS);

    function listAudibleTitles() {
        const { entries, entryIndex, isPlaying } = nativePlayer.state;
        return [
            urlPlayer.state.isPlaying && urlPlayer.state.currentItem?.title,
            isPlaying && entries[entryIndex]?.catalogId,
        ].filter(Boolean);
    }
    const getShownTitle = () => selectCurrentTrack(store.getState())?.title;
    return { store, urlPlayer, nativePlayer, listAudibleTitles, getShownTitle };
}

test('a queue of local and catalog tracks plays in order, on one engine at a time', async () => {
    const titles = ['Local A', 'Stream A', 'Stream B', 'Local B', 'Local C'];
    const { listAudibleTitles, getShownTitle } = await playQueue(titles);

    for (const title of titles) {
        expect([getShownTitle(), listAudibleTitles()]).toEqual([title, [title]]);
        await jest.advanceTimersByTimeAsync(SONG_MS);
    }
});

test('MusicKit receives the consecutive catalog tracks, so it can continue by itself', async () => {
    const { nativePlayer } = await playQueue(['Stream A', 'Stream B', 'Local A', 'Stream A']);

    expect(nativePlayer.state.entries.map((entry) => entry.catalogId)).toEqual(['Stream A', 'Stream B']);
});

test('playback stops after the last catalog track', async () => {
    const { store, listAudibleTitles } = await playQueue(['Stream A']);

    await jest.advanceTimersByTimeAsync(SONG_MS);

    expect([selectIsPlaying(store.getState()), listAudibleTitles()]).toEqual([false, []]);
});

test('"repeat one" restarts a catalog track', async () => {
    const { store, listAudibleTitles } = await playQueue(['Stream A', 'Stream B']);
    store.dispatch(repeatModeCycled());
    store.dispatch(repeatModeCycled());

    await jest.advanceTimersByTimeAsync(3 * SONG_MS);

    expect(listAudibleTitles()).toEqual(['Stream A']);
});

test('a pause is not taken for the end of the track', async () => {
    const { store, listAudibleTitles, getShownTitle } = await playQueue(['Stream A', 'Local A']);

    store.dispatch(pausePlayback());
    await jest.advanceTimersByTimeAsync(STEP_MS);

    expect([getShownTitle(), listAudibleTitles()]).toEqual(['Stream A', []]);
});

test('a pause from the lock screen reaches the store', async () => {
    const { store, nativePlayer } = await playQueue(['Stream A']);

    await nativePlayer.pause();
    await jest.advanceTimersByTimeAsync(STEP_MS);

    expect(selectIsPlaying(store.getState())).toBe(false);
});

test('the position continues from a seek', async () => {
    const { store } = await playQueue(['Stream A']);

    store.dispatch(seekTo(6000));
    await jest.advanceTimersByTimeAsync(STEP_MS);

    expect(selectPositionMs(store.getState())).toBe(6000 + STEP_MS);
});

test('skipping to a local track stops MusicKit', async () => {
    const { store, listAudibleTitles } = await playQueue(['Stream A', 'Local A']);

    store.dispatch(skipToNext());
    await jest.advanceTimersByTimeAsync(STEP_MS);

    expect(listAudibleTitles()).toEqual(['Local A']);
});

test('the later track wins when two are started while the other engine stops', async () => {
    const { store, urlPlayer, nativePlayer } = await playQueue(['Local A', 'Stream A', 'Stream B']);
    urlPlayer.reset = () => new Promise((resolve) => setTimeout(resolve, 2 * STEP_MS));

    store.dispatch(cueTrack(1));
    await jest.advanceTimersByTimeAsync(STEP_MS);
    store.dispatch(cueTrack(2));
    await jest.advanceTimersByTimeAsync(2 * STEP_MS);

    expect(nativePlayer.state.entries).toMatchObject([{ catalogId: 'Stream B' }]);
});

test('a track that has left the catalog is skipped', async () => {
    const { listAudibleTitles } = await playQueue(['Stream A', 'Stream Withdrawn', 'Stream B']);

    await jest.advanceTimersByTimeAsync(SONG_MS);

    expect(listAudibleTitles()).toEqual(['Stream B']);
});

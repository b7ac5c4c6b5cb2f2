import { createRatingEvent } from '@dev/fakes/createFakeCompanion';
import { SETTLE_MS } from '@dev/testing/createTestDevice';
import { storeImportedTracks } from '@dev/testing/importFiles';
import { createTestTrack, getTrackByTitle, launchWithSongs, playAllTracks } from '@dev/testing/tracks';
import { pausePlayback, skipToNext } from '../playback/thunks';
import { setStars } from '../ratings/tapThunks';
import { selectCompanionTrack } from './selectors';

async function launchAndPlay() {
    const { services, store } = await launchWithSongs(['First', 'Second']);
    playAllTracks(store);
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    return { companion: services.companion, store };
}

test('the snapshot has no track on a fresh install', async () => {
    const { services } = await launchWithSongs([]);

    expect(services.companion.published.snapshot).toEqual({ version: 1, track: null, isPlaying: false });
});

test('the snapshot follows the current track', async () => {
    const { companion, store } = await launchAndPlay();

    store.dispatch(skipToNext());
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect(companion.published.snapshot).toMatchObject({ track: { title: 'Second' }, isPlaying: true });
});

test('a paused track stays in the snapshot', async () => {
    const { companion, store } = await launchAndPlay();

    store.dispatch(pausePlayback());
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect(companion.published.snapshot).toMatchObject({ track: { title: 'First' }, isPlaying: false });
});

test('the snapshot follows a rating on the phone', async () => {
    const { companion, store } = await launchAndPlay();

    store.dispatch(setStars(getTrackByTitle(store, 'First'), 4));
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect(companion.published.snapshot?.track?.stars).toBe(4);
});

test('the artwork is published with the snapshot', async () => {
    const { device, services, store } = await launchWithSongs([]);
    await storeImportedTracks(device, store, [createTestTrack({ artworkId: 'artwork/cover.jpg' })]);

    playAllTracks(store);
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect(services.companion.published.artworkUrl).toBe(services.fileSystem.getUrl('artwork/cover.jpg'));
});

test('playback progress and ratings of other tracks publish nothing', async () => {
    const { companion, store } = await launchAndPlay();
    const publishSnapshot = jest.spyOn(companion, 'publishSnapshot');

    store.dispatch(setStars(getTrackByTitle(store, 'Second'), 4));
    await jest.advanceTimersByTimeAsync(30_000);

    expect(publishSnapshot).not.toHaveBeenCalled();
});

test('the snapshot includes an event before that event is deleted', async () => {
    const { companion, store } = await launchAndPlay();
    const track = selectCompanionTrack(store.getState(), getTrackByTitle(store, 'First'));
    let starsAtDeletion: number | undefined;
    companion.deleteEvents = async () => {
        starsAtDeletion = companion.published.snapshot?.track?.stars;
    };

    companion.sendEvent(createRatingEvent(track, { stars: 4 }));
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect(starsAtDeletion).toBe(4);
});

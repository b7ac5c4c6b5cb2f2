import { SETTLE_MS } from '@dev/testing/createTestDevice';
import { createTestTrack, getTrackByTitle, launchWithSongs, playAllTracks } from '@dev/testing/tracks';
import { importedTracksStored } from '../importedTracks/slice';
import { renameImportedTrack } from '../importedTracks/thunks';
import { selectNotice } from '../notice/slice';
import { selectPlayStats } from '../playStats/selectors';
import { selectCurrentTrack } from '../queue/selectors';
import { repeatModeCycled } from '../queue/slice';
import { enqueueTracks, removeQueuedTrack } from '../queue/thunks';
import { selectIsPlaying } from './slice';
import { pausePlayback, seekTo, skipToNext, skipToPrevious } from './thunks';

const SONG_MS = 180_000;

async function startPlayback(startIndex = 0, titles = ['Canopy', 'Lichen', 'Glaze']) {
    const { services, store } = await launchWithSongs(titles);
    playAllTracks(store, startIndex);
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    return { store, player: services.player };
}

describe('the queue', () => {
    test('the next track follows by itself', async () => {
        const { store } = await startPlayback();

        await jest.advanceTimersByTimeAsync(SONG_MS);

        expect(selectCurrentTrack(store.getState())?.title).toBe('Lichen');
    });

    test('playback stops after the last track', async () => {
        const { store } = await startPlayback(2);

        await jest.advanceTimersByTimeAsync(SONG_MS);

        expect(selectIsPlaying(store.getState())).toBe(false);
    });

    test('"repeat all" continues with the first track', async () => {
        const { store, player } = await startPlayback(2);
        store.dispatch(repeatModeCycled());

        await jest.advanceTimersByTimeAsync(SONG_MS);

        expect(player.state).toMatchObject({ isPlaying: true, currentItem: { title: 'Canopy' } });
    });

    test('"repeat one" plays the same track again', async () => {
        const { store, player } = await startPlayback(1);
        store.dispatch(repeatModeCycled());
        store.dispatch(repeatModeCycled());

        await jest.advanceTimersByTimeAsync(SONG_MS);

        expect(player.state).toMatchObject({
            isPlaying: true,
            positionMs: 0,
            currentItem: { title: 'Lichen' },
        });
    });

    test('removing the current track plays the next one', async () => {
        const { store, player } = await startPlayback();

        store.dispatch(removeQueuedTrack(0));
        await jest.advanceTimersByTimeAsync(SETTLE_MS);

        expect(player.state).toMatchObject({ isPlaying: true, currentItem: { title: 'Lichen' } });
    });

    test('removing the last track while it plays under "repeat all" plays the first one', async () => {
        const { store, player } = await startPlayback(2);
        store.dispatch(repeatModeCycled());

        store.dispatch(removeQueuedTrack(2));
        await jest.advanceTimersByTimeAsync(SETTLE_MS);

        expect(player.state).toMatchObject({ isPlaying: true, currentItem: { title: 'Canopy' } });
    });

    test('the player receives the new name of an upcoming file', async () => {
        const { store, player } = await startPlayback();
        const track = createTestTrack({ title: 'Take 1' });
        store.dispatch(importedTracksStored([track]));
        store.dispatch(enqueueTracks([track], 'next'));

        store.dispatch(renameImportedTrack(track.id, 'Lullaby'));
        await jest.advanceTimersByTimeAsync(SETTLE_MS);

        expect(player.state.upcomingItems[0]?.title).toBe('Lullaby');
    });
});

describe('transport', () => {
    test('two quick skips end on the third track', async () => {
        const { store, player } = await startPlayback();

        store.dispatch(skipToNext());
        store.dispatch(skipToNext());
        await jest.advanceTimersByTimeAsync(SETTLE_MS);

        expect(player.state.currentItem?.title).toBe('Glaze');
    });

    test('skipping past the saved tracks during the first scan does not end the queue', async () => {
        const { device, services, store } = await launchWithSongs(['A', 'B', 'C', 'D', 'E', 'F']);
        playAllTracks(store);
        await jest.advanceTimersByTimeAsync(SETTLE_MS);
        jest.spyOn(services.musicLibrary, 'getAccess').mockReturnValue(new Promise(() => undefined));
        const scanningStore = await device.launchApp();

        for (let skipCount = 0; skipCount < 5; skipCount++) {
            scanningStore.dispatch(skipToNext());
        }
        await jest.advanceTimersByTimeAsync(SETTLE_MS);

        expect(services.player.state).toMatchObject({ isPlaying: true, currentItem: { title: 'D' } });
    });

    test('pausing while a track loads leaves the player silent', async () => {
        const { store, player } = await startPlayback();

        store.dispatch(skipToNext());
        store.dispatch(pausePlayback());
        await jest.advanceTimersByTimeAsync(SETTLE_MS);

        expect(player.state.isPlaying).toBe(false);
    });

    test.each([
        [0, 'Canopy'],
        [10_000, 'Lichen'],
    ])('Previous at %d ms into the second track starts %s', async (positionMs, title) => {
        const { store, player } = await startPlayback(1);
        await jest.advanceTimersByTimeAsync(positionMs);

        store.dispatch(skipToPrevious());
        await jest.advanceTimersByTimeAsync(0);

        expect(player.state).toMatchObject({ positionMs: 0, currentItem: { title } });
    });

    test('the lock screen skips to the next track', async () => {
        const { player } = await startPlayback();

        player.emit({ type: 'remoteCommand', command: 'next' });
        await jest.advanceTimersByTimeAsync(SETTLE_MS);

        expect(player.state.currentItem?.title).toBe('Lichen');
    });

    test('an interruption shows as paused', async () => {
        const { store, player } = await startPlayback();

        player.interrupt();

        expect(selectIsPlaying(store.getState())).toBe(false);
    });
});

describe('unplayable tracks', () => {
    test('one is skipped with a notice', async () => {
        const { store, player } = await startPlayback();

        player.unplayableTitles.add('Canopy');
        await jest.advanceTimersByTimeAsync(1000);

        expect(player.state.currentItem?.title).toBe('Lichen');
        expect(selectNotice(store.getState())?.message).toBe("Skipped Canopy: it can't be played");
    });

    test('a repeating queue of them stops', async () => {
        const { store, player } = await startPlayback(0, ['Canopy', 'Lichen']);
        store.dispatch(repeatModeCycled());

        player.unplayableTitles.add('Canopy').add('Lichen');
        await jest.advanceTimersByTimeAsync(5000);

        expect(selectIsPlaying(store.getState())).toBe(false);
    });
});

describe('play counts', () => {
    test.each([
        [89_000, 0],
        [91_000, 1],
    ])('%d ms of a 3-minute track count as %d plays', async (playedMs, expectedCount) => {
        const { store } = await startPlayback();

        await jest.advanceTimersByTimeAsync(playedMs);

        expect(selectPlayStats(store.getState(), getTrackByTitle(store, 'Canopy')).playCount).toBe(
            expectedCount,
        );
    });

    test('seeking past the middle is not a play', async () => {
        const { store } = await startPlayback();

        store.dispatch(seekTo(170_000));
        await jest.advanceTimersByTimeAsync(20_000);

        expect(selectPlayStats(store.getState(), getTrackByTitle(store, 'Canopy')).playCount).toBe(0);
    });
});

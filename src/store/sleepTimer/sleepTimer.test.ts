import { advanceMinutes } from '@dev/testing/schedules';
import { launchWithSongs, playAllTracks } from '@dev/testing/tracks';
import { pausePlayback, resumePlayback } from '../playback/thunks';
import { setSleepTimer } from './thunks';

async function launchWithFiveMinuteTimer() {
    const { store, services } = await launchWithSongs(['Canopy', 'Lichen', 'Glaze']);
    playAllTracks(store);
    store.dispatch(setSleepTimer(5));
    return { store, ...services };
}

test('the timer pauses playback with the screen off', async () => {
    const { appLifecycle, player } = await launchWithFiveMinuteTimer();
    appLifecycle.setForeground(false);

    await advanceMinutes(7);

    expect(player.state).toMatchObject({ isPlaying: false, currentItem: { title: 'Lichen' } });
});

test('a new duration replaces the running timer', async () => {
    const { store, player } = await launchWithFiveMinuteTimer();

    store.dispatch(setSleepTimer(15));
    await advanceMinutes(7);

    expect(player.state.isPlaying).toBe(true);
});

test('a duration replaces "end of track"', async () => {
    const { store, player } = await launchWithFiveMinuteTimer();
    store.dispatch(setSleepTimer('endOfTrack'));

    store.dispatch(setSleepTimer(15));
    await advanceMinutes(4);

    expect(player.state.isPlaying).toBe(true);
});

test('a timer that expired while the paused app was suspended does not undo Play', async () => {
    const { store, player } = await launchWithFiveMinuteTimer();
    await advanceMinutes(1);
    store.dispatch(pausePlayback());
    await advanceMinutes(1);
    jest.setSystemTime(Date.now() + 3_600_000);

    store.dispatch(resumePlayback());
    await advanceMinutes(5);

    expect(player.state.isPlaying).toBe(true);
});

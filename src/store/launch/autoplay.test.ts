import { SETTLE_MS } from '@dev/testing/createTestDevice';
import { launchWithSongs, playAllTracks } from '@dev/testing/tracks';
import type { Autoplay } from '@/domain/settings/settings';
import { selectPositionMs } from '../playback/slice';
import { pausePlayback } from '../playback/thunks';
import { selectCurrentTrack } from '../queue/selectors';
import { settingsChanged } from '../settings/slice';

/** Plays the second track for 20 seconds, then kills the app. */
async function createUsedDevice(autoplay: Autoplay, titles = ['Canopy', 'Lichen', 'Glaze']) {
    const { device, store } = await launchWithSongs(titles);
    store.dispatch(settingsChanged({ autoplay }));
    playAllTracks(store, 1);
    await jest.advanceTimersByTimeAsync(20_000 + SETTLE_MS);
    device.killApp();
    return { device, ...device.services };
}

test('with autoplay off, the track and position return paused', async () => {
    const { device, player } = await createUsedDevice('off');

    const state = (await device.launchApp()).getState();

    expect(selectCurrentTrack(state)?.title).toBe('Lichen');
    expect(selectPositionMs(state)).toBe(20_000);
    expect(player.state.isPlaying).toBe(false);
});

test('"resume last" does not wait for the library scan', async () => {
    const { device, player, musicLibrary } = await createUsedDevice('resume');
    jest.spyOn(musicLibrary, 'getAccess').mockReturnValue(new Promise(() => undefined));

    await device.launchApp();

    expect(player.state).toMatchObject({ isPlaying: true, currentItem: { title: 'Lichen' } });
});

test('"shuffle all" plays a shuffled queue of every track', async () => {
    const { device, player } = await createUsedDevice('shuffleAll');

    const { queue } = (await device.launchApp()).getState();

    expect(queue.isShuffled).toBe(true);
    expect(queue.trackIds).toHaveLength(3);
    expect(player.state.isPlaying).toBe(true);
});

test.each(['resume', 'shuffleAll'] as const)('autoplay %s does nothing without tracks', async (autoplay) => {
    const { device, player } = await createUsedDevice(autoplay, []);

    await device.launchApp();

    expect(player.state.currentItem).toBeNull();
});

test('a launch from a link does not autoplay', async () => {
    const { device, player, appLifecycle } = await createUsedDevice('resume');
    appLifecycle.setLaunchUrl('starlingplayer://now-playing');

    await device.launchApp();

    expect(player.state.isPlaying).toBe(false);
});

test('a launch in the background does not autoplay', async () => {
    const { device, player, appLifecycle } = await createUsedDevice('resume');
    appLifecycle.setForeground(false);

    await device.launchApp();

    expect(player.state.isPlaying).toBe(false);
});

test('returning to the foreground does not autoplay', async () => {
    const { device, player, appLifecycle } = await createUsedDevice('resume');
    const store = await device.launchApp();
    store.dispatch(pausePlayback());

    appLifecycle.setForeground(false);
    appLifecycle.setForeground(true);
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect(player.state.isPlaying).toBe(false);
});

test('autoplay starts although the launch notification cannot be read', async () => {
    const { device, player, notifications } = await createUsedDevice('resume');
    jest.spyOn(notifications, 'getLaunchOccurrence').mockRejectedValue(new Error('No activity'));

    await device.launchApp();

    expect(player.state.isPlaying).toBe(true);
});

test('autoplay starts although the launch URL cannot be read', async () => {
    const { device, player, appLifecycle } = await createUsedDevice('resume');
    jest.spyOn(appLifecycle, 'getLaunchUrl').mockRejectedValue(new Error('No activity'));

    await device.launchApp();

    expect(player.state.isPlaying).toBe(true);
});

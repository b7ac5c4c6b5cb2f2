import { INEXACT_ALARM_DELAY_MS } from '@dev/fakes/createFakeNotifications';
import { SETTLE_MS } from '@dev/testing/createTestDevice';
import { advanceMinutes, launchWithSchedule, saveTestSchedule } from '@dev/testing/schedules';
import { createSharedItem } from '@dev/testing/shares';
import { getTrackByTitle, playAllTracks } from '@dev/testing/tracks';
import { createPlaylistTarget, createTrackTarget } from '@/domain/schedules/scheduleTarget';
import type { AppStore } from '../createStore';
import { pausePlayback, skipToNext } from '../playback/thunks';
import { settingsChanged } from '../settings/slice';
import { saveSharedList } from '../sharedLists/thunks';
import { setSleepTimer } from '../sleepTimer/thunks';

const PLAYING_SUNRISE = { isPlaying: true, currentItem: { title: 'Lichen' } };

async function playAndPause(store: AppStore): Promise<void> {
    playAllTracks(store);
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    store.dispatch(pausePlayback());
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
}

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
    test('a schedule replaces the music that plays in the background', async () => {
        const { store, appLifecycle, player } = await launchWithSchedule(platform);
        playAllTracks(store);
        appLifecycle.setForeground(false);

        await advanceMinutes(2);

        expect(player.state).toMatchObject(PLAYING_SUNRISE);
    });

    test('a schedule starts in the foreground without the notification permission', async () => {
        const { notifications, player } = await launchWithSchedule(platform);
        notifications.state.permission = 'denied';

        await advanceMinutes(2);

        expect(player.state).toMatchObject(PLAYING_SUNRISE);
    });

    test('an app in the background that has not played waits for a tap', async () => {
        const { appLifecycle, notifications, player } = await launchWithSchedule(platform);
        appLifecycle.setForeground(false);
        await advanceMinutes(30);
        expect(player.state.currentItem).toBeNull();

        notifications.pressNotification();
        await advanceMinutes(1);

        expect(player.state).toMatchObject(PLAYING_SUNRISE);
    });

    test('a tap does not restart an occurrence that started by itself', async () => {
        const { store, notifications, player } = await launchWithSchedule(platform);
        await advanceMinutes(3);
        store.dispatch(skipToNext());

        notifications.pressNotification();
        await advanceMinutes(1);

        expect(player.state.currentItem?.title).toBe('Glaze');
    });

    test('a tap starts an occurrence whose audio the system refused', async () => {
        const { notifications, player } = await launchWithSchedule(platform);
        const startItem = jest.spyOn(player, 'startItem').mockRejectedValue(new Error('No audio focus'));
        await advanceMinutes(3);
        startItem.mockRestore();

        notifications.pressNotification();
        await advanceMinutes(1);

        expect(player.state).toMatchObject(PLAYING_SUNRISE);
    });

    test('a tap from a cold start takes priority over autoplay', async () => {
        const { device, store, notifications, player } = await launchWithSchedule(platform);
        store.dispatch(settingsChanged({ autoplay: 'resume' }));
        await playAndPause(store);
        device.killApp();
        await advanceMinutes(30);
        const startItem = jest.spyOn(player, 'startItem');

        notifications.pressNotification();
        await device.launchApp();

        expect(startItem.mock.calls.map(([item]) => item.title)).toEqual(['Lichen']);
    });

    test('a launch after the scheduled time plays nothing', async () => {
        const { device, player } = await launchWithSchedule(platform);
        device.killApp();
        await advanceMinutes(180);

        await device.launchApp();

        expect(player.state.currentItem).toBeNull();
    });

    test('a timer and a delivery that are hours late play nothing', async () => {
        const { player } = await launchWithSchedule(platform);

        jest.setSystemTime(Date.parse('2027-01-11T10:00Z'));
        await advanceMinutes(3);

        expect(player.state.currentItem).toBeNull();
    });
});

describe('a paused app in the background', () => {
    test('stays silent on iOS, which suspends it', async () => {
        const { store, appLifecycle, player } = await launchWithSchedule('ios');
        await playAndPause(store);
        appLifecycle.setForeground(false);

        await advanceMinutes(3);

        expect(player.state.isPlaying).toBe(false);
    });

    test("starts from the notification's event on Android", async () => {
        const { store, appLifecycle, player } = await launchWithSchedule('android');
        await playAndPause(store);
        appLifecycle.setForeground(false);

        await advanceMinutes(3);

        expect(player.state).toMatchObject(PLAYING_SUNRISE);
    });

    test('starts from a late inexact alarm on Android', async () => {
        const { store, appLifecycle, notifications, player } = await launchWithSchedule('android');
        notifications.state.allowsExactAlarms = false;
        saveTestSchedule(store);
        await playAndPause(store);
        appLifecycle.setForeground(false);
        await advanceMinutes(2);
        expect(player.state.isPlaying).toBe(false);

        await jest.advanceTimersByTimeAsync(INEXACT_ALARM_DELAY_MS);

        expect(player.state).toMatchObject(PLAYING_SUNRISE);
    });
});

test('a track target plays that track alone', async () => {
    const { store, player } = await launchWithSchedule();
    saveTestSchedule(store, createTrackTarget(getTrackByTitle(store, 'Canopy')));

    await advanceMinutes(2);

    expect(player.state).toMatchObject({ currentItem: { title: 'Canopy' }, upcomingItems: [] });
});

test('a schedule with shuffle shuffles the queue', async () => {
    const { store } = await launchWithSchedule();
    saveTestSchedule(store, { shuffle: true });

    await advanceMinutes(2);

    expect(store.getState().queue).toMatchObject({ sourceName: 'Sunrise', isShuffled: true });
});

test('a sleep timer from earlier listening does not stop a schedule', async () => {
    const { store, player } = await launchWithSchedule();
    await playAndPause(store);
    store.dispatch(setSleepTimer('endOfTrack'));

    await advanceMinutes(6);

    expect(player.state).toMatchObject({ isPlaying: true, currentItem: { title: 'Glaze' } });
});

test('a shared list plays the tracks that this phone has', async () => {
    const { store, player } = await launchWithSchedule();
    const items = ['Paper Lanterns', 'Glaze'].map((title) => createSharedItem({ title }));
    store.dispatch(saveSharedList({ id: 'maya', label: 'Maya', receivedAt: 0, items }));
    saveTestSchedule(store, createPlaylistTarget({ kind: 'shared', id: 'maya', name: 'Shared from Maya' }));

    await advanceMinutes(3);

    expect(player.state).toMatchObject({ isPlaying: true, currentItem: { title: 'Glaze' } });
});

test('a disabled schedule plays nothing', async () => {
    const { store, player } = await launchWithSchedule();
    saveTestSchedule(store, { enabled: false });

    await advanceMinutes(3);

    expect(player.state.currentItem).toBeNull();
});

test.each([
    ['on the next day', '2027-01-12T06:58Z'],
    ['after the clock was set back', '2027-01-04T06:58Z'],
])('a schedule that has played plays again %s', async (_description, now) => {
    const { player } = await launchWithSchedule();
    await advanceMinutes(10);

    jest.setSystemTime(Date.parse(now));
    await advanceMinutes(3);

    expect(player.state).toMatchObject(PLAYING_SUNRISE);
});

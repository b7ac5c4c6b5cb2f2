import { screen } from '@testing-library/react-native';
import { pressButton } from '@dev/testing/interactions';
import { advanceTime, createTestPhone, renderApp, runEvent } from '@dev/testing/renderApp';
import { prepareScheduleDevice, saveTestPlaylist, saveTestSchedule } from '@dev/testing/schedules';

test.each([
    ['the widget', 'starlingplayer://now-playing'],
    ['the playback notification', 'trackplayer://notification.click'],
])('a tap on %s returns to Now Playing', async (_source, url) => {
    const device = createTestPhone();
    await renderApp(device);
    await pressButton('Settings');

    await runEvent(() => device.services.appLifecycle.openUrl(url));

    expect(screen.getByRole('heading', { name: 'Nothing playing' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();
});

test("a tap on a schedule's notification returns to Now Playing", async () => {
    const device = prepareScheduleDevice(createTestPhone());
    const store = await renderApp(device);
    await runEvent(() => {
        saveTestPlaylist(store);
        saveTestSchedule(store);
    });
    await pressButton('Settings');
    await advanceTime(2 * 60_000);

    await runEvent(device.services.notifications.pressNotification);

    expect(screen.getByRole('heading', { name: 'Lichen' })).toBeOnTheScreen();
});

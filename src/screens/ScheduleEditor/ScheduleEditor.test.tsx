import { screen } from '@testing-library/react-native';
import { pressButton, pressElement, typeText } from '@dev/testing/interactions';
import { advanceTime, createTestPhone, renderApp, runEvent } from '@dev/testing/renderApp';
import { prepareScheduleDevice, saveTestPlaylist } from '@dev/testing/schedules';
import { selectSchedules } from '@/store/schedules/slice';

async function renderNewSchedule() {
    const phone = prepareScheduleDevice(createTestPhone());
    phone.services.notifications.state.permission = 'undetermined';
    const store = await renderApp(phone);
    await runEvent(() => saveTestPlaylist(store));
    await pressButton('Settings');
    await pressButton('Schedules');
    await pressButton('New schedule');
    return { store, ...phone.services };
}

async function saveWithPlaylist() {
    await pressButton('Choose a playlist or track');
    await pressButton('Sunrise', 'radio');
    await pressButton('Save');
}

test('acceptance 10: a schedule 2 minutes ahead notifies and plays its playlist in a running app', async () => {
    const { notifications, player } = await renderNewSchedule();
    await saveWithPlaylist();
    expect(player.state.isPlaying).toBe(false);

    await advanceTime(2 * 60_000);

    expect(notifications.state.shownNotifications).toMatchObject([{ title: 'Sunrise' }]);
    expect(player.state).toMatchObject({
        isPlaying: true,
        currentItem: { title: 'Lichen' },
        upcomingItems: [{ title: 'Glaze' }],
    });
});

test('the chosen time, days and shuffle are saved', async () => {
    const { store } = await renderNewSchedule();

    await pressElement(screen.getByLabelText('Hour 18'));
    await pressElement(screen.getByLabelText('Minute 30'));
    await pressButton('Sunday', 'checkbox');
    await pressButton('Shuffle', 'switch');
    await saveWithPlaylist();

    expect(selectSchedules(store.getState())).toMatchObject([
        { time: '18:30', days: [1, 2, 3, 4, 5, 6], shuffle: true },
    ]);
});

test('a schedule without music cannot be saved', async () => {
    await renderNewSchedule();

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a schedule without days is not saved, and the editor says why', async () => {
    const { store } = await renderNewSchedule();
    for (const dayButton of screen.getAllByRole('checkbox')) {
        await pressElement(dayButton);
    }

    await saveWithPlaylist();

    expect(selectSchedules(store.getState())).toEqual([]);
    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
});

test.each([
    ['sunr', 'Sunrise'],
    ['glaz', 'Glaze'],
])('searching for "%s" offers only %s', async (query, expectedName) => {
    await renderNewSchedule();
    await pressButton('Choose a playlist or track');

    await typeText('Search playlists and tracks', query);

    expect(screen.getByRole('radio')).toHaveAccessibleName(expectedName);
});

test('Cancel asks before it discards edits', async () => {
    await renderNewSchedule();
    await pressButton('Sunday', 'checkbox');

    await pressButton('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('the notification permission is requested at the first save, not before', async () => {
    const { notifications } = await renderNewSchedule();
    expect(notifications.state.permission).toBe('undetermined');

    await saveWithPlaylist();

    expect(notifications.state.permission).toBe('granted');
});

test('a refused permission is explained on the list', async () => {
    const { notifications } = await renderNewSchedule();
    notifications.state.promptAnswer = 'denied';

    await saveWithPlaylist();

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});

test('the first save asks for exact alarms where they are not allowed', async () => {
    const { notifications } = await renderNewSchedule();
    notifications.state.allowsExactAlarms = false;

    await saveWithPlaylist();

    expect(screen.getByRole('heading', { name: 'Schedules may be late' })).toBeOnTheScreen();
});

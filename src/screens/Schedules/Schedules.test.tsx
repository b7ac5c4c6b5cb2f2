import { screen } from '@testing-library/react-native';
import { pressButton } from '@dev/testing/interactions';
import { advanceTime, createTestPhone, renderApp, runEvent } from '@dev/testing/renderApp';
import { prepareScheduleDevice, saveTestPlaylist, saveTestSchedule } from '@dev/testing/schedules';
import type { ScheduleDefinition } from '@/domain/schedules/schedule';

const MISSING_TARGET = { targetType: 'playlist', targetId: 'deleted', targetName: 'Dinner' } as const;

async function renderSchedule(
    fields?: Partial<ScheduleDefinition>,
    phone = prepareScheduleDevice(createTestPhone()),
) {
    const store = await renderApp(phone);
    await runEvent(() => saveTestPlaylist(store));
    await runEvent(() => saveTestSchedule(store, fields));
    await pressButton('Settings');
    await pressButton('Schedules');
    return { phone, ...phone.services };
}

test('acceptance 10: a tap on the notification plays the playlist from a cold start', async () => {
    const { phone, notifications, player } = await renderSchedule();
    phone.killApp();
    await advanceTime(5 * 60_000);
    expect(notifications.state.shownNotifications).toMatchObject([{ title: 'Sunrise' }]);

    notifications.pressNotification();
    await renderApp(phone);

    expect(screen.getByRole('heading', { name: 'Lichen' })).toBeOnTheScreen();
    expect(player.state.isPlaying).toBe(true);
});

test.each([
    [{ time: '07:00' }, 'Sunrise · in 2 min'],
    [{ time: '16:32', shuffle: true }, 'Sunrise · Shuffle · in 9 h 34 min'],
    [{ days: [1], time: '06:00' }, /^Sunrise · next \w+day$/],
])('a card with %j says when it next plays', async (fields, expectedCaption) => {
    await renderSchedule(fields);

    expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
});

test("a card's switch turns its notifications off", async () => {
    const { notifications } = await renderSchedule();

    await pressButton('Schedule at 07:00', 'switch');

    expect(notifications.getPendingTriggers()).toEqual([]);
});

test('a schedule is deleted after a confirmation', async () => {
    await renderSchedule();
    await pressButton('Schedule at 07:00');

    await pressButton('Delete schedule');
    await pressButton('Delete');

    expect(screen.getByText('No schedules')).toBeOnTheScreen();
});

describe('a schedule whose target is missing', () => {
    test('shows a warning', async () => {
        await renderSchedule(MISSING_TARGET);

        expect(screen.getByText('Turned off: its playlist was deleted')).toBeOnTheScreen();
    });

    test('is turned on by choosing other music', async () => {
        await renderSchedule(MISSING_TARGET);

        await pressButton('Schedule at 07:00', 'switch');
        await pressButton('Dinner');
        await pressButton('Sunrise', 'radio');
        await pressButton('Save');

        expect(screen.getByRole('switch', { name: 'Schedule at 07:00' })).toBeChecked();
    });
});

describe('a schedule that cannot fire on time', () => {
    test.each([
        [{ permission: 'denied' }, 'Open Settings', 'notifications'],
        [{ allowsExactAlarms: false }, 'Allow alarms', 'alarms'],
    ])('with %j offers "%s"', async (access, buttonTitle, expectedSettings) => {
        const phone = prepareScheduleDevice(createTestPhone());
        Object.assign(phone.services.notifications.state, access);
        const { notifications } = await renderSchedule({}, phone);

        await pressButton(buttonTitle);

        expect(notifications.state.openedSettings).toBe(expectedSettings);
    });

    test('offers to retry a failed registration', async () => {
        const phone = prepareScheduleDevice(createTestPhone());
        phone.services.notifications.state.failsTriggerCreation = true;
        const { notifications } = await renderSchedule({}, phone);
        notifications.state.failsTriggerCreation = false;

        await pressButton('Try again');

        expect(notifications.getPendingTriggers()).not.toEqual([]);
    });
});

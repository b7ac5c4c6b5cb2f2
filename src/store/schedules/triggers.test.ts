import { SETTLE_MS } from '@dev/testing/createTestDevice';
import { advanceMinutes, launchWithSchedule, saveTestSchedule } from '@dev/testing/schedules';
import type { AppStore } from '../createStore';
import { scheduleDeleted, selectSchedule } from './slice';

const DAY_MINUTES = 24 * 60;

function getNextFireAt(store: AppStore): number | undefined {
    return selectSchedule(store.getState(), 'morning')?.nextFireAt;
}

/** Adds to the one schedule that `launchWithSchedule` saves. */
async function saveTwentySchedules(store: AppStore): Promise<void> {
    for (let index = 1; index < 20; index++) {
        saveTestSchedule(store, { id: `schedule-${index}`, time: `07:${10 + index}` });
    }
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
}

describe.each([
    ['ios', 64],
    ['android', 50],
] as const)('on %s', (platform, maxTriggerCount) => {
    test(`twenty daily schedules register ${maxTriggerCount} triggers, the platform's limit`, async () => {
        const { store, notifications } = await launchWithSchedule(platform);
        const createTrigger = jest.spyOn(notifications, 'createTrigger');

        await saveTwentySchedules(store);

        const createdTriggers = createTrigger.mock.calls.map(([trigger]) => trigger);
        expect(createdTriggers).toHaveLength(maxTriggerCount);
        expect(new Set(notifications.getPendingTriggers())).toEqual(new Set(createdTriggers));
    });

    test('ignored notifications of twenty schedules do not cancel those of the next day', async () => {
        const { device, store, notifications } = await launchWithSchedule(platform);
        await saveTwentySchedules(store);
        device.killApp();

        await advanceMinutes(2 * DAY_MINUTES);

        expect(notifications.state.shownNotifications).toHaveLength(40);
    });

    test('nextFireAt moves to the next day after firing', async () => {
        const { store } = await launchWithSchedule(platform);

        await advanceMinutes(2);

        expect(getNextFireAt(store)).toBe(Date.parse('2027-01-12T07:00Z'));
    });

    test('a launch recomputes nextFireAt', async () => {
        const { device } = await launchWithSchedule(platform);
        device.killApp();
        await advanceMinutes(3 * DAY_MINUTES);

        const store = await device.launchApp();

        expect(getNextFireAt(store)).toBe(Date.parse('2027-01-14T07:00Z'));
    });

    test('a time-zone change recomputes nextFireAt', async () => {
        const { store, notifications } = await launchWithSchedule(platform);

        notifications.setTimeZone('America/New_York');
        await advanceMinutes(1);

        expect(getNextFireAt(store)).toBe(Date.parse('2027-01-11T07:00-05:00'));
    });
});

test("Android's time-zone event moves the triggers of an app in the background", async () => {
    const { appLifecycle, notifications } = await launchWithSchedule('android');
    appLifecycle.setForeground(false);

    notifications.setTimeZone('America/New_York');
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect(notifications.getPendingTriggers()[0]?.fireAt).toBe(Date.parse('2027-01-11T07:00-05:00'));
});

test('a time-zone event that starts the closed app ends only after the triggers have moved', async () => {
    const { device, appLifecycle, notifications } = await launchWithSchedule('android');
    device.killApp();
    appLifecycle.setForeground(false);
    notifications.setTimeZone('America/New_York');
    const setEventHandler = jest.spyOn(notifications, 'setEventHandler');

    const launch = device.launchApp();
    const [handleEvent] = setEventHandler.mock.lastCall ?? [];
    const triggersAtTaskEnd = handleEvent?.({ type: 'timeZoneChanged' }).then(
        notifications.getPendingTriggers,
    );
    await launch;

    expect((await triggersAtTaskEnd)?.[0]?.fireAt).toBe(Date.parse('2027-01-11T07:00-05:00'));
});

test('a permission that is granted while the app is closed takes effect', async () => {
    const { device, notifications } = await launchWithSchedule('android');
    notifications.state.permission = 'denied';
    await device.launchApp();
    device.killApp();

    notifications.state.permission = 'granted';
    await advanceMinutes(2);

    expect(notifications.state.shownNotifications).toHaveLength(1);
});

test('editing the time replaces the triggers', async () => {
    const { store, notifications } = await launchWithSchedule();

    saveTestSchedule(store, { time: '08:30' });
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect(notifications.getPendingTriggers()[0]?.fireAt).toBe(Date.parse('2027-01-11T08:30Z'));
});

test('deleting a schedule cancels its triggers', async () => {
    const { store, notifications } = await launchWithSchedule();

    store.dispatch(scheduleDeleted('morning'));
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect(notifications.getPendingTriggers()).toEqual([]);
});

test('triggers become exact when the user returns from allowing exact alarms', async () => {
    const { store, appLifecycle, notifications } = await launchWithSchedule('android');
    notifications.state.allowsExactAlarms = false;
    saveTestSchedule(store);
    appLifecycle.setForeground(false);
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    expect(notifications.getPendingTriggers()[0]?.isExact).toBe(false);

    notifications.state.allowsExactAlarms = true;
    appLifecycle.setForeground(true);
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect(notifications.getPendingTriggers()[0]?.isExact).toBe(true);
});

test('a launch that changes no schedule writes none', async () => {
    const { device, storage } = await launchWithSchedule();
    const setMany = jest.spyOn(storage, 'setMany');

    await device.launchApp();

    expect(setMany.mock.calls.flatMap(([rows]) => Object.keys(rows))).not.toContain('schedules/items/0');
});

import type { ScheduleDefinition } from '@/domain/schedules/schedule';
import { createPlaylistTarget } from '@/domain/schedules/scheduleTarget';
import type { AppStore } from '@/store/createStore';
import { selectPlaylistSummaries } from '@/store/playlists/selectors';
import { saveSchedule } from '@/store/schedules/saveSchedule';
import type { FakePlatform } from '../fakes/FakeContext';
import { createTestDevice, SETTLE_MS, type TestDevice } from './createTestDevice';

/** Sets the clock to Monday 06:58 UTC, and gives the library the playlist "Sunrise": Lichen, then Glaze. */
export function prepareScheduleDevice(device: TestDevice): TestDevice {
    const { musicLibrary, notifications } = device.services;
    jest.setSystemTime(Date.parse('2027-01-11T06:58:00Z'));
    notifications.setTimeZone('UTC');
    notifications.state.permission = 'granted';
    notifications.state.allowsExactAlarms = true;
    musicLibrary.setSongs([{ title: 'Canopy' }, { title: 'Lichen' }, { title: 'Glaze' }]);
    musicLibrary.setPlaylists([{ name: 'Sunrise', songIndexes: [1, 2] }]);
    return device;
}

/** Saves a schedule that by default plays "Sunrise" daily at 07:00. */
export function saveTestSchedule(store: AppStore, fields: Partial<ScheduleDefinition> = {}): void {
    const playlist = selectPlaylistSummaries(store.getState()).find(({ name }) => name === 'Sunrise');
    if (!playlist) {
        throw new Error('The store has no playlist with the name "Sunrise"');
    }
    const defaults = {
        id: 'morning',
        time: '07:00',
        days: [0, 1, 2, 3, 4, 5, 6],
        shuffle: false,
        enabled: true,
    };
    store.dispatch(saveSchedule({ ...defaults, ...createPlaylistTarget(playlist), ...fields }));
}

/** Launches the store, without screens, with the schedule of `saveTestSchedule` two minutes ahead. */
export async function launchWithSchedule(platform?: FakePlatform) {
    const device = prepareScheduleDevice(createTestDevice(platform));
    const store = await device.launchApp();
    saveTestSchedule(store);
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    return { device, store, ...device.services };
}

export function advanceMinutes(minutes: number): Promise<void> {
    return jest.advanceTimersByTimeAsync(minutes * 60_000);
}

import type { ScheduleDefinition } from '@/domain/schedules/schedule';
import { createPlaylistTarget } from '@/domain/schedules/scheduleTarget';
import type { AppStore } from '@/store/createStore';
import { playlistStored } from '@/store/playlists/slice';
import { saveSchedule } from '@/store/schedules/saveSchedule';
import type { FakePlatform } from '../fakes/FakeContext';
import { createTestDevice, SETTLE_MS, type TestDevice } from './createTestDevice';
import { getTrackByTitle } from './tracks';

const PLAYLIST = { id: 'sunrise', name: 'Sunrise', createdAt: 0 };

/** Sets the clock to Monday 06:58 UTC, grants the permissions, and puts three songs in the library. */
export function prepareScheduleDevice(device: TestDevice): TestDevice {
    const { musicLibrary, notifications } = device.services;
    jest.setSystemTime(Date.parse('2027-01-11T06:58:00Z'));
    notifications.setTimeZone('UTC');
    notifications.state.permission = 'granted';
    notifications.state.allowsExactAlarms = true;
    musicLibrary.setSongs([{ title: 'Canopy' }, { title: 'Lichen' }, { title: 'Glaze' }]);
    return device;
}

/** Saves the playlist "Sunrise": Lichen, then Glaze. */
export function saveTestPlaylist(store: AppStore): void {
    const trackIds = ['Lichen', 'Glaze'].map((title) => getTrackByTitle(store, title).id);
    store.dispatch(playlistStored({ playlist: PLAYLIST, trackIds }));
}

/** Saves a schedule that by default plays "Sunrise" daily at 07:00. */
export function saveTestSchedule(store: AppStore, fields: Partial<ScheduleDefinition> = {}): void {
    const defaults = {
        id: 'morning',
        time: '07:00',
        days: [0, 1, 2, 3, 4, 5, 6],
        shuffle: false,
        enabled: true,
    };
    store.dispatch(
        saveSchedule({ ...defaults, ...createPlaylistTarget({ kind: 'user', ...PLAYLIST }), ...fields }),
    );
}

/** Launches the store, without screens, with the schedule of `saveTestSchedule` two minutes ahead. */
export async function launchWithSchedule(platform?: FakePlatform) {
    const device = prepareScheduleDevice(createTestDevice(platform));
    const store = await device.launchApp();
    saveTestPlaylist(store);
    saveTestSchedule(store);
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    return { device, store, ...device.services };
}

export function advanceMinutes(minutes: number): Promise<void> {
    return jest.advanceTimersByTimeAsync(minutes * 60_000);
}

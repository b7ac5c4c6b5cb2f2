import { createPlaylistTarget, type ScheduleTarget } from '@/domain/schedules/scheduleTarget';
import { selectPlaylistSummaries } from '@/store/playlists/selectors';
import { saveSchedule } from '@/store/schedules/saveSchedule';
import type { Preview } from '../preview/createPreview';

/** No playlist has the last name, so that schedule shows the warning for a missing target. */
const DEMO_SCHEDULES = [
    {
        id: 'weekdays',
        time: '07:15',
        days: [1, 2, 3, 4, 5],
        targetName: 'Night Drive',
        shuffle: true,
        enabled: true,
    },
    {
        id: 'weekend',
        time: '10:00',
        days: [0, 6],
        targetName: 'Slow Mornings',
        shuffle: false,
        enabled: true,
    },
    { id: 'dinner', time: '18:30', days: [3], targetName: 'Dinner Party', shuffle: false, enabled: false },
];

export async function seedDemoSchedules({ store }: Preview): Promise<void> {
    for (const { targetName, ...fields } of DEMO_SCHEDULES) {
        const playlist = selectPlaylistSummaries(store.getState()).find(({ name }) => name === targetName);
        const missingTarget: ScheduleTarget = { targetType: 'playlist', targetId: 'deleted', targetName };
        store.dispatch(
            saveSchedule({ ...fields, ...(playlist ? createPlaylistTarget(playlist) : missingTarget) }),
        );
    }
}

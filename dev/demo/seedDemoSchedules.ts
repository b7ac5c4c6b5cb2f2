import { createId } from '@/domain/ids/createId';
import {
    createPlaylistTarget,
    createTrackTarget,
    type ScheduleTarget,
} from '@/domain/schedules/scheduleTarget';
import { selectPlaylistSummaries } from '@/store/playlists/selectors';
import { saveSchedule } from '@/store/schedules/saveSchedule';
import { selectAllTracks } from '@/store/tracks/selectors';
import type { Preview } from '../preview/createPreview';

const MISSING_TARGET: ScheduleTarget = {
    targetType: 'playlist',
    targetId: 'deleted',
    targetName: 'Dinner Party',
};

export async function seedDemoSchedules({ store }: Preview): Promise<void> {
    const [playlistTarget] = selectPlaylistSummaries(store.getState())
        .filter(({ name }) => name === 'Top Rated')
        .map(createPlaylistTarget);
    const [trackTarget] = selectAllTracks(store.getState()).slice(0, 1).map(createTrackTarget);
    const schedules = [
        { time: '07:15', days: [1, 2, 3, 4, 5], target: playlistTarget, shuffle: true, enabled: true },
        { time: '10:00', days: [0, 6], target: trackTarget, shuffle: false, enabled: true },
        { time: '18:30', days: [3], target: MISSING_TARGET, shuffle: false, enabled: false },
    ];
    for (const { target, ...fields } of schedules) {
        if (target) {
            store.dispatch(saveSchedule({ id: createId(), ...fields, ...target }));
        }
    }
}

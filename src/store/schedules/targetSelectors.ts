import type { PlaylistSummary } from '@/domain/playlists/playlistReference';
import {
    createPlaylistTarget,
    isLibraryTarget,
    isSameTarget,
    type ScheduleTarget,
} from '@/domain/schedules/scheduleTarget';
import type { Track } from '@/domain/tracks/track';
import { selectAreFilesReconciled } from '../fileImport/slice';
import { selectIsLibrarySettled, selectLibraryStatus, selectLibraryTracks } from '../library/selectors';
import { loadPlaylistTracks, selectPlaylistSummaries } from '../playlists/selectors';
import { selectTrack } from '../tracks/selectors';
import type { RootState } from '../types';

export type TargetStatus = 'available' | 'missing' | 'loading' | 'libraryUnavailable';

function selectTargetPlaylist(state: RootState, target: ScheduleTarget): PlaylistSummary | undefined {
    return selectPlaylistSummaries(state).find((playlist) =>
        isSameTarget(createPlaylistTarget(playlist), target),
    );
}

/** Returns the target's current name, or `undefined` if the target is not found. */
export function selectTargetName(state: RootState, target: ScheduleTarget): string | undefined {
    return target.targetType === 'track'
        ? selectTrack(state, target.targetId)?.title
        : selectTargetPlaylist(state, target)?.name;
}

export async function loadTargetTracks(state: RootState, target: ScheduleTarget): Promise<Track[]> {
    if (target.targetType === 'track') {
        const track = selectTrack(state, target.targetId);
        return track ? [track] : [];
    }
    const playlist = selectTargetPlaylist(state, target);
    return (playlist && (await loadPlaylistTracks(state, playlist))) ?? [];
}

export function selectTargetStatus(state: RootState, target: ScheduleTarget): TargetStatus {
    if (selectTargetName(state, target) !== undefined) {
        return 'available';
    }
    // After a recovery from a backup, imported files become tracks again later than the schedules return.
    if (target.targetType === 'track' && !isLibraryTarget(target) && !selectAreFilesReconciled(state)) {
        return 'loading';
    }
    // An empty scan proves no deletion: an unmounted card or an unfinished restore gives the same result.
    const isLibraryComplete = selectLibraryStatus(state) === 'ready' && selectLibraryTracks(state).length > 0;
    if (!isLibraryTarget(target) || isLibraryComplete) {
        return 'missing';
    }
    return selectIsLibrarySettled(state) ? 'libraryUnavailable' : 'loading';
}

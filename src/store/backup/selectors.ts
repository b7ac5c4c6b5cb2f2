import type { Backup, TrackReference } from '@/domain/backup/backup';
import { preferencesSchema } from '@/domain/backup/backupFormat';
import { listEntries, listValues } from '@/domain/collections/shardedMap';
import { scheduleDefinitionSchema } from '@/domain/schedules/schedule';
import { selectLibraryTrack } from '../library/selectors';
import { selectHasStarted } from '../lifecycle/slice';
import { selectAttachedLyrics } from '../lyrics/selectors';
import { selectSchedules } from '../schedules/slice';
import { selectSharedLists } from '../sharedLists/selectors';
import type { RootState } from '../types';

const BACKUP_SLICE_NAMES = [
    'ratings',
    'playlists',
    'playlistTracks',
    'smartPlaylists',
    'sharedLists',
    'schedules',
    'lyrics',
    'playStats',
    'settings',
] as const;

export function hasBackupContentChanged(state: RootState, previousState: RootState): boolean {
    return BACKUP_SLICE_NAMES.some((name) => state[name] !== previousState[name]);
}

/** An imported file needs no reference, because its id is the same on every device. */
function selectTrackReferences(state: RootState, trackIds: ReadonlySet<string>): TrackReference[] {
    const unresolvedById = new Map(state.recovery.unresolvedReferences.map((track) => [track.id, track]));
    return Array.from(trackIds).flatMap((id) => {
        const track = selectLibraryTrack(state, id) ?? unresolvedById.get(id);
        if (!track) {
            return [];
        }
        const { title, artist, album, durationMs, catalogId } = track;
        return { id, title, artist, album, durationMs, catalogId };
    });
}

export function selectBackup(state: RootState, createdAt: number): Backup {
    const playlists = Object.values(state.playlists).map((playlist) => ({
        ...playlist,
        trackIds: state.playlistTracks[playlist.id]?.slice() ?? [],
    }));
    const schedules = selectSchedules(state).map((schedule) => scheduleDefinitionSchema.parse(schedule));
    const lyrics = selectAttachedLyrics(state);
    const playStats = listEntries(state.playStats);
    const referencedIds = [
        playlists.flatMap((playlist) => playlist.trackIds),
        schedules.map((schedule) => schedule.targetId),
        lyrics.map(({ trackId }) => trackId),
        playStats.map(([trackId]) => trackId),
    ].flat();
    return {
        createdAt,
        preferences: preferencesSchema.parse(state.settings),
        ratings: listValues(state.ratings),
        playlists,
        smartPlaylists: Object.values(state.smartPlaylists),
        sharedLists: selectSharedLists(state),
        schedules,
        lyrics,
        playStats,
        trackReferences: selectTrackReferences(state, new Set(referencedIds)),
    };
}

/** The launch could not read the automatic backup that it needed. */
export function selectHasRecoveryFailed(state: RootState): boolean {
    return state.recovery.isPending && selectHasStarted(state);
}

import type { PlaylistSummary } from '../playlists/playlistReference';
import { LIBRARY_ID_PREFIX, type Track } from '../tracks/track';
import type { ScheduleDefinition } from './schedule';

export type ScheduleTarget = Pick<ScheduleDefinition, 'targetType' | 'targetId' | 'targetName'>;

export function createPlaylistTarget({ kind, id, name }: PlaylistSummary): ScheduleTarget {
    return {
        targetType: kind === 'smart' ? 'smart' : 'playlist',
        targetId: kind === 'library' ? LIBRARY_ID_PREFIX + id : id,
        targetName: name,
    };
}

export function createTrackTarget({ id, title }: Track): ScheduleTarget {
    return { targetType: 'track', targetId: id, targetName: title };
}

export function isSameTarget(left: ScheduleTarget, right: ScheduleTarget): boolean {
    return left.targetType === right.targetType && left.targetId === right.targetId;
}

export function isLibraryTarget({ targetId }: ScheduleTarget): boolean {
    return targetId.startsWith(LIBRARY_ID_PREFIX);
}

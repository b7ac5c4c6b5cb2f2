import type { UserPlaylist } from '../playlists/userPlaylist';
import type { PortableRating } from '../ratings/portableRating';
import type { ScheduleDefinition } from '../schedules/schedule';
import type { Preferences } from '../settings/settings';
import type { SharedList } from '../sharing/share';
import type { SmartPlaylist } from '../smartPlaylists/smartPlaylist';
import type { PlayStats } from '../tracks/playStats';
import type { TrackIdentity } from '../tracks/track';
import { RefusalError } from '../validation/RefusalError';

export const BACKUP_EXTENSION = 'starlingbackup';

/** Applies to the file and to its decompressed content. */
export const MAX_BACKUP_SIZE = 200e6;

/** The size limit alone admits 1.4 million ratings, which need over 500 MB of memory. */
export const MAX_BACKUP_RATING_COUNT = 500_000;

/** Describes a track of the system library, whose id may differ on the phone that restores the backup. */
export interface TrackReference extends TrackIdentity {
    id: string;
}

/** All that the user made. */
export interface Backup {
    createdAt: number;
    preferences: Preferences;
    ratings: PortableRating[];
    playlists: (UserPlaylist & { trackIds: string[] })[];
    smartPlaylists: SmartPlaylist[];
    sharedLists: SharedList[];
    schedules: ScheduleDefinition[];
    lyrics: { trackId: string; text: string }[];
    playStats: [trackId: string, stats: PlayStats][];
    trackReferences: TrackReference[];
}

export type BackupErrorReason = 'notBackup' | 'corrupt' | 'newerVersion' | 'tooLarge';

/** The content of a file is not a usable backup. A failed read is not a `BackupError`. */
export class BackupError extends RefusalError<BackupErrorReason> {}

export function assertBackupSize(size: number): void {
    if (size > MAX_BACKUP_SIZE) {
        throw new BackupError('tooLarge', `size ${size} exceeds ${MAX_BACKUP_SIZE} bytes`);
    }
}

export function assertBackupRatingCount(ratingCount: number): void {
    if (ratingCount > MAX_BACKUP_RATING_COUNT) {
        throw new BackupError('tooLarge', `ratingCount ${ratingCount} exceeds ${MAX_BACKUP_RATING_COUNT}`);
    }
}

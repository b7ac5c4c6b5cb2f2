import { getEntry } from '@/domain/collections/shardedMap';
import { addPlayStats, type PlayStats } from '@/domain/tracks/playStats';
import type { Track } from '@/domain/tracks/track';
import type { RootState } from '../types';

/** Returns the plays of `track` in Starling together with those that the system library reports. */
export function selectPlayStats(state: Pick<RootState, 'playStats'>, track: Track): PlayStats {
    const ownStats = getEntry(state.playStats, track.id);
    return ownStats ? addPlayStats(track.libraryPlayStats, ownStats) : track.libraryPlayStats;
}

import type { CatalogPlayerStatus } from '@/specs/NativeCatalogPlayer';
import type { PlayerEvent, PlayerItem } from '../player/Player';

const END_TOLERANCE_MS = 250;

/** MusicKit has no event for the end of its queue: it pauses, and usually rewinds. */
function hasQueueEnded(
    previous: CatalogPlayerStatus,
    status: CatalogPlayerStatus,
    item: PlayerItem,
): boolean {
    const hasRewound = status.positionMs === 0 && previous.positionMs > 0;
    const isAtEnd = status.positionMs >= item.durationMs - END_TOLERANCE_MS;
    return previous.isPlaying && !status.isPlaying && (hasRewound || isAtEnd);
}

/** Lists what happened between two statuses of the native player. `item` is the current one of `status`. */
export function deriveCatalogEvents(
    previous: CatalogPlayerStatus,
    status: CatalogPlayerStatus,
    item: PlayerItem,
): PlayerEvent[] {
    if (hasQueueEnded(previous, status, item)) {
        return [{ type: 'ended' }];
    }
    const events: PlayerEvent[] = [];
    if (status.entryKey !== previous.entryKey) {
        events.push({ type: 'advanced', entry: { trackId: item.trackId, queueIndex: item.queueIndex } });
    }
    if (status.isPlaying !== previous.isPlaying) {
        events.push({ type: 'playingChanged', isPlaying: status.isPlaying });
    }
    events.push({ type: 'progress', positionMs: status.positionMs });
    return events;
}

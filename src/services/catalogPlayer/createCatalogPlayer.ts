import { createEmitter } from '@/domain/async/createEmitter';
import type { CatalogPlayerStatus, Spec as NativeCatalogPlayer } from '@/specs/NativeCatalogPlayer';
import type { Player, PlayerEvent, PlayerItem } from '../player/Player';
import { deriveCatalogEvents } from './deriveCatalogEvents';

export type PlaybackEngine = Pick<
    Player,
    'startItem' | 'setUpcomingItems' | 'play' | 'pause' | 'seekTo' | 'reset' | 'subscribe'
>;

function getCatalogId({ catalogId, trackId }: PlayerItem): string {
    if (catalogId === null) {
        throw new Error(`item.catalogId is null for trackId ${trackId}`);
    }
    return catalogId;
}

/** Plays streaming-catalog items. MusicKit handles the lock-screen controls for them by itself. */
export function createCatalogPlayer(nativePlayer: NativeCatalogPlayer): PlaybackEngine {
    const { emit, subscribe } = createEmitter<PlayerEvent>();
    /** Every item since the last `startItem`. A status with another key is stale. */
    const itemsByKey = new Map<number, PlayerItem>();
    let nextEntryKey = 0;
    let lastStatus: CatalogPlayerStatus | null = null;

    /** Returns the key of the first item. */
    function assignKeys(items: PlayerItem[]): number {
        const firstEntryKey = nextEntryKey;
        items.forEach((item) => itemsByKey.set(nextEntryKey++, item));
        return firstEntryKey;
    }

    nativePlayer.onStatus((status) => {
        const item = itemsByKey.get(status.entryKey);
        if (item && lastStatus) {
            const events = deriveCatalogEvents(lastStatus, status, item);
            lastStatus = status;
            events.forEach((event) => emit(event));
        }
    });

    return {
        async startItem(item, positionMs) {
            itemsByKey.clear();
            const entryKey = assignKeys([item]);
            lastStatus = { entryKey, isPlaying: false, positionMs };
            await nativePlayer.startSong(getCatalogId(item), entryKey, positionMs);
        },
        async setUpcomingItems(items) {
            if (lastStatus) {
                await nativePlayer.setUpcomingSongs(
                    lastStatus.entryKey,
                    items.map(getCatalogId),
                    assignKeys(items),
                );
            }
        },
        play: () => nativePlayer.play().catch((error) => emit({ type: 'failed', message: String(error) })),
        pause: () => nativePlayer.pause(),
        seekTo: (positionMs) => nativePlayer.seekTo(positionMs),
        reset() {
            lastStatus = null;
            return nativePlayer.stop();
        },
        subscribe,
    };
}

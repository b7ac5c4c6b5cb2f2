import { createEmitter } from '@/domain/async/createEmitter';
import type { Player, PlayerEvent, PlayerItem } from '../player/Player';
import type { PlaybackEngine } from './createCatalogPlayer';

/**
 * Routes each item to the engine that can play it. An engine receives only its own consecutive items; it
 * then reports `ended`, and the store starts the next item.
 */
export function combinePlayers(urlPlayer: Player, catalogPlayer: PlaybackEngine): Player {
    const { emit, subscribe } = createEmitter<PlayerEvent>();
    const getEngine = (item: PlayerItem) => (item.url === null ? catalogPlayer : urlPlayer);
    let activeEngine: PlaybackEngine = urlPlayer;
    let requestedItem: PlayerItem | null = null;

    for (const engine of [urlPlayer, catalogPlayer]) {
        engine.subscribe((event) => {
            if (engine === activeEngine || event.type.startsWith('remote')) {
                emit(event);
            }
        });
    }

    return {
        ...urlPlayer,
        async startItem(item, positionMs) {
            const previousEngine = activeEngine;
            activeEngine = getEngine(item);
            requestedItem = item;
            if (previousEngine !== activeEngine) {
                await previousEngine.reset();
            }
            if (requestedItem === item) {
                await activeEngine.startItem(item, positionMs);
            }
        },
        setUpcomingItems(items) {
            const endIndex = items.findIndex((item) => getEngine(item) !== activeEngine);
            return activeEngine.setUpcomingItems(endIndex === -1 ? items : items.slice(0, endIndex));
        },
        play: () => activeEngine.play(),
        pause: () => activeEngine.pause(),
        seekTo: (positionMs) => activeEngine.seekTo(positionMs),
        reset() {
            requestedItem = null;
            return activeEngine.reset();
        },
        subscribe,
    };
}

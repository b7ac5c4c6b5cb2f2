// SKELETON(library): not implemented yet.
import type { Player } from '../player/Player';

/** Returns a player that also plays streaming-catalog items, where the platform has them. */
export function addCatalogPlayback(urlPlayer: Player): Player {
    return urlPlayer;
}

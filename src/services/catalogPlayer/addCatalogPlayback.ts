import NativeCatalogPlayer from '@/specs/NativeCatalogPlayer';
import type { Player } from '../player/Player';
import { combinePlayers } from './combinePlayers';
import { createCatalogPlayer } from './createCatalogPlayer';

/** Returns a player that also plays streaming-catalog items, where the platform has them. */
export function addCatalogPlayback(urlPlayer: Player): Player {
    return NativeCatalogPlayer
        ? combinePlayers(urlPlayer, createCatalogPlayer(NativeCatalogPlayer))
        : urlPlayer;
}

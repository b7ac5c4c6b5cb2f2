import { combinePlayers } from '@/services/catalogPlayer/combinePlayers';
import { createCatalogPlayer } from '@/services/catalogPlayer/createCatalogPlayer';
import { createDevicePlayer } from '@/services/player/createDevicePlayer';
import type { Player } from '@/services/player/Player';
import { createFakeNativeCatalogPlayer } from '../fakes/musicLibrary/createFakeNativeCatalogPlayer';

/** The only song of the preview's streaming catalog. It plays without sound. */
export const CATALOG_SONG = { title: 'Silent Stream', url: null, catalogId: '1001', durationMs: 120_000 };

/** A browser refuses audio before the first click. Autoplay on launch then starts at that click. */
function deferBlockedPlayback(): void {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function playWhenAllowed() {
        return play.call(this).catch((error: Error) => {
            if (error.name !== 'NotAllowedError') {
                throw error;
            }
            window.addEventListener('mousedown', () => play.call(this), { capture: true, once: true });
        });
    };
}

/** The real track-player, beside a fake of MusicKit. */
export function createPreviewPlayer(): Player {
    deferBlockedPlayback();
    const nativePlayer = createFakeNativeCatalogPlayer({ [CATALOG_SONG.catalogId]: CATALOG_SONG.durationMs });
    return combinePlayers(createDevicePlayer(), createCatalogPlayer(nativePlayer));
}

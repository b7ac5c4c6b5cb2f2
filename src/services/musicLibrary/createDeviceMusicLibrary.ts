// SKELETON(library): not implemented yet.
import type { MusicLibrary } from './MusicLibrary';

export function createDeviceMusicLibrary(): MusicLibrary {
    throw new Error('Not implemented');
}

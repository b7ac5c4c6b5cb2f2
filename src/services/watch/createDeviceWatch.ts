// SKELETON(companions): not implemented yet.
import type { FileSystem } from '../fileSystem/FileSystem';
import type { Watch } from './Watch';

export function createDeviceWatch(_fileSystem: FileSystem): Watch {
    throw new Error('Not implemented');
}

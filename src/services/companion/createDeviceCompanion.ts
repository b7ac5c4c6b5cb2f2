// SKELETON(companions): not implemented yet.
import type { FileSystem } from '../fileSystem/FileSystem';
import type { Companion } from './Companion';

export function createDeviceCompanion(_fileSystem: FileSystem): Companion {
    throw new Error('Not implemented');
}

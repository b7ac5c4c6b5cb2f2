// SKELETON(sharing): not implemented yet.
import type { FileSystem } from '../fileSystem/FileSystem';
import type { ShareSheet } from './ShareSheet';

export function createDeviceShareSheet(_fileSystem: FileSystem): ShareSheet {
    throw new Error('Not implemented');
}

// SKELETON(files): not implemented yet.
import type { FileSystem } from './FileSystem';

export function createDeviceFileSystem(): FileSystem {
    throw new Error('Not implemented');
}

// SKELETON(sharing): not implemented yet.
import type { FileSystem } from '../fileSystem/FileSystem';
import type { ViewCapture } from './ViewCapture';

export function createDeviceViewCapture(_fileSystem: FileSystem): ViewCapture {
    throw new Error('Not implemented');
}

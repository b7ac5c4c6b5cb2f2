// SKELETON(midi): not implemented yet.
import type { FileSystem } from '../fileSystem/FileSystem';
import type { MidiRenderer } from './MidiRenderer';

export function createDeviceMidiRenderer(_fileSystem: FileSystem): MidiRenderer {
    throw new Error('Not implemented');
}

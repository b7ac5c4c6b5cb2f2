// SKELETON(midi): not implemented yet.
import type { FileSystem } from '@/services/fileSystem/FileSystem';
import type { MidiRenderer } from '@/services/midiRenderer/MidiRenderer';

export function createPreviewMidiRenderer(_fileSystem: FileSystem): MidiRenderer {
    return { inspectMidiFile: async () => ({ refusal: 'notMidi' }) };
}

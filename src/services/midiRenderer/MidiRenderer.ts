// SKELETON(midi): not implemented yet.
export interface MidiFileInfo {
    title: string | null;
    durationMs: number;
    /** The karaoke text, if the file has any. */
    lyrics: { timeMs: number; text: string }[];
}

export type MidiRefusal = 'notMidi' | 'invalid' | 'noNotes' | 'tooLarge' | 'tooLong';

export type MidiInspection = { info: MidiFileInfo } | { refusal: MidiRefusal };

/** The C++ renderer. Every `path` is in app storage. */
export interface MidiRenderer {
    inspectMidiFile(path: string): Promise<MidiInspection>;
}

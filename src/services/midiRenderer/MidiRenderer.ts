export interface MidiFileInfo {
    title: string | null;
    /** The length of the rendered audio, which is the same with every bank. */
    durationMs: number;
    /** The lines of karaoke text, if the file has any. */
    lyrics: { timeMs: number; text: string }[];
    /** Whether `lyrics` is empty because the file's text is not Unicode. */
    hasUndecodableLyrics: boolean;
}

export const MIDI_REFUSALS = ['notMidi', 'invalid', 'noNotes', 'tooLarge', 'tooLong'] as const;
export type MidiRefusal = (typeof MIDI_REFUSALS)[number];
export type MidiInspection = { info: MidiFileInfo } | { refusal: MidiRefusal };

export const BANK_REFUSALS = ['notSoundFont', 'invalid', 'compressed'] as const;
export type BankRefusal = (typeof BANK_REFUSALS)[number];
export type BankInspection = { presetCount: number } | { refusal: BankRefusal };

export interface RenderRequest {
    midiPath: string;
    /** `null` is the built-in bank. */
    bankPath: string | null;
    outputPath: string;
    signal: AbortSignal;
}

/** The C++ renderer. Every path is in app storage. */
export interface MidiRenderer {
    inspectMidiFile(path: string): Promise<MidiInspection>;
    inspectSoundBank(path: string): Promise<BankInspection>;
    /** Writes a WAV file. It rejects if it fails or is aborted, and may then leave a partial file. */
    renderMidiFile(request: RenderRequest, reportProgress: (fraction: number) => void): Promise<void>;
}

/** Part of every cache key. Increase it when a change in cpp/midi alters the audio. */
export const RENDERER_VERSION = 1;

/** 16-bit stereo at 44.1 kHz. */
export const RENDERED_BYTES_PER_MS = 176.4;

import { createChord, createNoteSequence, encodeMidiFile, type Note } from '@/domain/midi/encodeMidiFile';

/** What `inspectMidiFile` reports for the piece, so that seeding needs no C++ compiler. */
export const DEMO_MIDI_INFO = { title: 'Rooftop Waltz', durationMs: 26_000 };

const BEATS_PER_BAR = 3;
const PROGRAMS = { piano: 0, vibraphone: 11, acousticBass: 32, strings: 48 };

const F_MAJOR = { root: 41, chord: [57, 60, 65] };
const G_MINOR = { root: 43, chord: [58, 62, 65] };
const A_MINOR = { root: 45, chord: [57, 60, 64] };
const B_FLAT_MAJOR = { root: 46, chord: [58, 62, 65] };
const C_SEVENTH = { root: 36, chord: [58, 60, 64] };
const D_MINOR = { root: 38, chord: [57, 62, 65] };

const BARS = [
    { ...F_MAJOR, melody: [72, 77, 79] },
    { ...A_MINOR, melody: [81, 76] },
    { ...B_FLAT_MAJOR, melody: [74, 77, 81, 79, 77, 74] },
    { ...F_MAJOR, melody: [72] },
    { ...G_MINOR, melody: [70, 74, 79] },
    { ...D_MINOR, melody: [77, 69] },
    { ...G_MINOR, melody: [70, 72, 74, 77, 76, 74] },
    { ...C_SEVENTH, melody: [76] },
    { ...F_MAJOR, melody: [72, 77, 79] },
    { ...A_MINOR, melody: [81, 84] },
    { ...B_FLAT_MAJOR, melody: [86, 84, 82, 81, 79, 77] },
    { ...D_MINOR, melody: [81] },
    { ...G_MINOR, melody: [82, 79, 74] },
    { ...C_SEVENTH, melody: [76, 81, 79] },
    { ...B_FLAT_MAJOR, melody: [77, 74] },
    { ...F_MAJOR, melody: [77] },
];

function listNotes(listBarNotes: (bar: (typeof BARS)[number], startBeat: number) => Note[]): Note[] {
    return BARS.flatMap((bar, index) => listBarNotes(bar, index * BEATS_PER_BAR));
}

/** Returns a 16-bar waltz, written for Starling, as a MIDI file. */
export function createDemoMidi(): Uint8Array {
    const melodyNotes = listNotes(({ melody }, beat) =>
        createNoteSequence(melody, beat, BEATS_PER_BAR / melody.length),
    );
    const pianoNotes = listNotes(({ chord }, beat) => [
        ...createChord(chord, beat + 1, 0.6),
        ...createChord(chord, beat + 2, 0.6),
    ]);
    const bassNotes = listNotes(({ root }, beat) => createChord([root], beat, 2));
    const stringNotes = listNotes(({ chord }, beat) => createChord(chord, beat, BEATS_PER_BAR));
    return encodeMidiFile({
        title: DEMO_MIDI_INFO.title,
        beatsPerMinute: 120,
        parts: [
            { channel: 0, program: PROGRAMS.vibraphone, velocity: 108, notes: melodyNotes },
            { channel: 1, program: PROGRAMS.piano, velocity: 72, notes: pianoNotes },
            { channel: 2, program: PROGRAMS.acousticBass, velocity: 100, notes: bassNotes },
            { channel: 3, program: PROGRAMS.strings, velocity: 52, notes: stringNotes },
        ],
    });
}

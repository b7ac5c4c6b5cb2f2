import { createChord, createNoteSequence, DRUM_CHANNEL, encodeMidiFile } from './encodeMidiFile';

/** Ten beats, and the time for them to decay. */
export const PREVIEW_PHRASE_DURATION_MS = 7000;

const PROGRAMS = { piano: 0, electricBass: 33, strings: 48, flute: 73 };
const [KICK, SNARE, HI_HAT, CRASH] = [36, 38, 42, 49];

/** Returns a MIDI file that shows the character of a bank: a piano alone, then a small band. */
export function createPreviewPhrase(): Uint8Array {
    const pianoNotes = [
        ...createNoteSequence([48, 55, 60, 64, 67, 72, 71, 67], 0, 0.5),
        ...createChord([53, 60, 69], 4, 2),
        ...createChord([55, 62, 71], 6, 2),
        ...createChord([48, 60, 64, 72], 8, 2),
    ];
    const stringNotes = [
        ...createChord([57, 65], 4, 2),
        ...createChord([59, 67], 6, 2),
        ...createChord([60, 67], 8, 2),
    ];
    const fluteNotes = [
        ...createNoteSequence([81, 79, 77, 81, 79, 81, 83, 86], 4, 0.5),
        ...createChord([84], 8, 2),
    ];
    const drumNotes = createNoteSequence(
        [KICK, HI_HAT, SNARE, HI_HAT, KICK, KICK, SNARE, HI_HAT, CRASH],
        4,
        0.5,
    );
    return encodeMidiFile({
        title: 'Preview',
        beatsPerMinute: 120,
        parts: [
            { channel: 0, program: PROGRAMS.piano, velocity: 96, notes: pianoNotes },
            { channel: 1, program: PROGRAMS.strings, velocity: 72, notes: stringNotes },
            { channel: 2, program: PROGRAMS.flute, velocity: 88, notes: fluteNotes },
            {
                channel: 3,
                program: PROGRAMS.electricBass,
                velocity: 96,
                notes: createNoteSequence([41, 43, 36], 4, 2),
            },
            { channel: DRUM_CHANNEL, program: 0, velocity: 88, notes: drumNotes },
        ],
    });
}

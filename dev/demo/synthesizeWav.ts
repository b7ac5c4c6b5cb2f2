import { createRandom } from './createRandom';

const SAMPLE_RATE = 16_000;
const HEADER_SIZE = 44;
const STEPS_PER_BAR = 8;
const MAJOR_SCALE = [0, 2, 4, 5, 7, 9, 11];
/** Chord roots, as degrees of the scale. */
const PROGRESSIONS = [
    [0, 4, 5, 3],
    [5, 3, 0, 4],
    [0, 5, 1, 4],
    [3, 0, 4, 5],
];

interface Note {
    step: number;
    degree: number;
    volume: number;
    decayRate: number;
}

/** Composes eight bars of bass, arpeggio and melody. */
function composeNotes(seed: number): Note[] {
    const random = createRandom(seed);
    const progression = random.pickItem(PROGRESSIONS);
    const arpeggio = Array.from({ length: STEPS_PER_BAR }, () => random.pickItem([0, 2, 4, 7]));
    return [...progression, ...progression].flatMap((root, barIndex) => {
        const firstStep = barIndex * STEPS_PER_BAR;
        return [
            { step: firstStep, degree: root, volume: 0.22, decayRate: 1.8 },
            ...arpeggio.map((interval, index) => ({
                step: firstStep + index,
                degree: root + 7 + interval,
                volume: 0.1,
                decayRate: 5,
            })),
            ...[0, 3, 6].map((index) => ({
                step: firstStep + index,
                degree: root + 14 + random.pickItem([0, 2, 4]),
                volume: 0.11,
                decayRate: 3,
            })),
        ];
    });
}

function renderLoop(seed: number): Int16Array {
    const framesPerStep = Math.round(SAMPLE_RATE * (0.24 + (seed % 7) * 0.02));
    const tonicHz = 87.31 * 2 ** ((seed % 9) / 12);
    const mix = new Float32Array(framesPerStep * STEPS_PER_BAR * 8);
    for (const { step, degree, volume, decayRate } of composeNotes(seed)) {
        const semitones = 12 * Math.floor(degree / 7) + (MAJOR_SCALE[degree % 7] ?? 0);
        const radiansPerSecond = 2 * Math.PI * tonicHz * 2 ** (semitones / 12);
        for (let frame = 0; frame < (SAMPLE_RATE * 5) / decayRate; frame++) {
            const seconds = frame / SAMPLE_RATE;
            const envelope = Math.min(1, seconds * 200) * Math.exp(-seconds * decayRate);
            const phase = radiansPerSecond * seconds;
            const index = (step * framesPerStep + frame) % mix.length;
            mix[index] = (mix[index] ?? 0) + volume * envelope * Math.sin(phase + envelope * Math.sin(phase));
        }
    }
    return Int16Array.from(mix, (sample) => sample * 32_000);
}

function writeHeader(wav: Uint8Array): void {
    const view = new DataView(wav.buffer);
    const writeTag = (offset: number, tag: string) =>
        wav.set(
            Array.from(tag, (letter) => letter.charCodeAt(0)),
            offset,
        );
    writeTag(0, 'RIFF');
    view.setUint32(4, wav.length - 8, true);
    writeTag(8, 'WAVEfmt ');
    view.setUint32(16, 16, true); // Format chunk size
    view.setUint16(20, 1, true); // PCM
    view.setUint16(22, 1, true); // Channel count
    view.setUint32(24, SAMPLE_RATE, true);
    view.setUint32(28, SAMPLE_RATE * 2, true); // Bytes per second
    view.setUint16(32, 2, true); // Bytes per frame
    view.setUint16(34, 16, true); // Bits per sample
    writeTag(36, 'data');
    view.setUint32(40, wav.length - HEADER_SIZE, true);
}

/** Returns a mono WAV file of an electric piano piece that `seed` determines. */
export function synthesizeWav(seed: number, durationSeconds: number): Uint8Array {
    const wav = new Uint8Array(HEADER_SIZE + durationSeconds * SAMPLE_RATE * 2);
    const samples = new Int16Array(wav.buffer, HEADER_SIZE);
    const loop = renderLoop(seed);
    for (let offset = 0; offset < samples.length; offset += loop.length) {
        samples.set(loop.subarray(0, samples.length - offset), offset);
    }
    writeHeader(wav);
    return wav;
}

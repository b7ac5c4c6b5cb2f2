export const FFT_SIZE = 4096;
const MEL_BAND_COUNT = 96;

const SAMPLE_RATE = 44_100;
const MIN_HERTZ = 40;
const MAX_HERTZ = 12_000;

const ANGLES = Float64Array.from({ length: FFT_SIZE }, (_, index) => (2 * Math.PI * index) / FFT_SIZE);
const COSINES = ANGLES.map(Math.cos);
const SINES = ANGLES.map(Math.sin);
const HANN_WINDOW = COSINES.map((cosine) => 0.5 - 0.5 * cosine);
const BIT_REVERSED_INDEXES = Uint16Array.from({ length: FFT_SIZE }, (_, index) =>
    parseInt([...index.toString(2).padStart(Math.log2(FFT_SIZE), '0')].reverse().join(''), 2),
);

/** Returns the FFT bin, with its fraction, of one of the equally spaced edges on the mel scale. */
function computeEdgeBin(edgeIndex: number): number {
    const minMel = Math.log1p(MIN_HERTZ / 700);
    const maxMel = Math.log1p(MAX_HERTZ / 700);
    const mel = minMel + ((maxMel - minMel) * edgeIndex) / (MEL_BAND_COUNT + 1);
    return (700 * Math.expm1(mel) * FFT_SIZE) / SAMPLE_RATE;
}

/** The triangular weights of each band. */
const MEL_FILTERS = Array.from({ length: MEL_BAND_COUNT }, (_, band) => {
    const [low, center, high] = [computeEdgeBin(band), computeEdgeBin(band + 1), computeEdgeBin(band + 2)];
    const bins = Array.from(
        { length: Math.ceil(high) - Math.ceil(low) },
        (_bin, index) => Math.ceil(low) + index,
    );
    return bins.map((bin) => ({
        bin,
        weight: Math.min((bin - low) / (center - low), (high - bin) / (high - center)),
    }));
});

/** A radix-2 FFT in place, whose input is in bit-reversed order. */
function applyFft(real: Float64Array, imaginary: Float64Array): void {
    for (let span = 1; span < FFT_SIZE; span *= 2) {
        const angleStep = FFT_SIZE / (2 * span);
        for (let start = 0; start < FFT_SIZE; start += 2 * span) {
            for (let even = start, odd = start + span; even < start + span; even++, odd++) {
                const cosine = COSINES[(even - start) * angleStep] ?? 0;
                const sine = SINES[(even - start) * angleStep] ?? 0;
                const evenReal = real[even] ?? 0;
                const evenImaginary = imaginary[even] ?? 0;
                const rotatedReal = (real[odd] ?? 0) * cosine + (imaginary[odd] ?? 0) * sine;
                const rotatedImaginary = (imaginary[odd] ?? 0) * cosine - (real[odd] ?? 0) * sine;
                real[even] = evenReal + rotatedReal;
                imaginary[even] = evenImaginary + rotatedImaginary;
                real[odd] = evenReal - rotatedReal;
                imaginary[odd] = evenImaginary - rotatedImaginary;
            }
        }
    }
}

/** Returns the power in each mel band of the `FFT_SIZE` frames from `startFrame`, padded with silence. */
export function computeMelSpectrum(channel: Float32Array, startFrame: number): number[] {
    const real = new Float64Array(FFT_SIZE);
    const imaginary = new Float64Array(FFT_SIZE);
    for (let index = 0; index < FFT_SIZE && startFrame + index < channel.length; index++) {
        real[BIT_REVERSED_INDEXES[index] ?? 0] =
            (channel[startFrame + index] ?? 0) * (HANN_WINDOW[index] ?? 0);
    }
    applyFft(real, imaginary);
    const getPower = (bin: number) => (real[bin] ?? 0) ** 2 + (imaginary[bin] ?? 0) ** 2;
    return MEL_FILTERS.map((filter) =>
        filter.reduce((sum, { bin, weight }) => sum + weight * getPower(bin), 0),
    );
}

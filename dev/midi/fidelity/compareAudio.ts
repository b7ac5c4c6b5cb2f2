import { computeMelSpectrum, FFT_SIZE } from './melSpectrum';
import type { StereoAudio } from './readWav';

const HOP_SIZE = FFT_SIZE / 2;
/** Levels are clamped this far below the mean power of a window, which excludes dither and inaudible tails. */
const DYNAMIC_RANGE_DB = 55;

export interface Similarity {
    melCorrelation: number;
    melMeanErrorDb: number;
    melP99ErrorDb: number;
}

const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
const computeMean = (values: number[]) => sumValues(values) / values.length;
const convertPowerToDb = (power: number) => 10 * Math.log10(power);

/** Returns the power of every band, of both channels, in every window. */
function computeMelPowers({ left, right }: StereoAudio, windowCount: number): number[] {
    return Array.from({ length: windowCount }, (_, index) => index * HOP_SIZE).flatMap((startFrame) => [
        ...computeMelSpectrum(left, startFrame),
        ...computeMelSpectrum(right, startFrame),
    ]);
}

function computeCorrelation(pairs: { expected: number; actual: number }[]): number {
    const expectedMean = computeMean(pairs.map(({ expected }) => expected));
    const actualMean = computeMean(pairs.map(({ actual }) => actual));
    const covariance = computeMean(
        pairs.map(({ expected, actual }) => (expected - expectedMean) * (actual - actualMean)),
    );
    const expectedVariance = computeMean(pairs.map(({ expected }) => (expected - expectedMean) ** 2));
    const actualVariance = computeMean(pairs.map(({ actual }) => (actual - actualMean) ** 2));
    return covariance / Math.sqrt(expectedVariance * actualVariance);
}

/** Compares the mel spectrograms of two renders that start together. Phase and overall gain are ignored. */
export function compareAudio(expectedAudio: StereoAudio, actualAudio: StereoAudio): Similarity {
    const windowCount = Math.ceil(Math.max(expectedAudio.left.length, actualAudio.left.length) / HOP_SIZE);
    const expectedPowers = computeMelPowers(expectedAudio, windowCount);
    const actualPowers = computeMelPowers(actualAudio, windowCount);
    const gainCorrection = sumValues(expectedPowers) / sumValues(actualPowers);
    const floorDb = convertPowerToDb(sumValues(expectedPowers) / windowCount) - DYNAMIC_RANGE_DB;

    const levels = expectedPowers
        .map((expectedPower, index) => ({
            expected: Math.max(floorDb, convertPowerToDb(expectedPower)),
            actual: Math.max(floorDb, convertPowerToDb((actualPowers[index] ?? 0) * gainCorrection)),
        }))
        // Silence in both must not improve the result.
        .filter(({ expected, actual }) => expected > floorDb || actual > floorDb);
    const errors = levels.map(({ expected, actual }) => Math.abs(actual - expected));
    return {
        melCorrelation: computeCorrelation(levels),
        melMeanErrorDb: computeMean(errors),
        melP99ErrorDb: Float64Array.from(errors).sort()[Math.floor(0.99 * (errors.length - 1))] ?? NaN,
    };
}

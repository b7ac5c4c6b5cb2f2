const HEADER_LENGTH = 44;

export interface StereoAudio {
    left: Float32Array;
    right: Float32Array;
}

/** Reads 16-bit stereo PCM with a plain header, as render-midi and FluidSynth write it. */
export function readWav(bytes: Uint8Array): StereoAudio {
    const dataChunkId = String.fromCharCode(...bytes.subarray(HEADER_LENGTH - 8, HEADER_LENGTH - 4));
    if (dataChunkId !== 'data') {
        throw new Error(`Expected the data chunk to end the WAV header, but found "${dataChunkId}"`);
    }
    const points = new Int16Array(new Uint8Array(bytes.subarray(HEADER_LENGTH)).buffer);
    const readChannel = (channel: number) =>
        new Float32Array(points.length / 2).map((_, frame) => (points[2 * frame + channel] ?? 0) / 32_768);
    return { left: readChannel(0), right: readChannel(1) };
}

export function measurePeak({ left, right }: StereoAudio): number {
    const { abs, max } = Math;
    return left.reduce((peak, value, frame) => max(peak, abs(value), abs(right[frame] ?? 0)), 0);
}

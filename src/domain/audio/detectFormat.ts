import type { IFormat } from 'music-metadata';
import type { TrackFormat } from '../tracks/track';

const MAX_FALSE_SYNC_SECONDS = 5;
const MIN_FRAME_FRACTION = 0.8;

/** Any binary data has a few bytes that pass for MPEG frame headers, but real frames fill an untagged file. */
function isFalseSync({ duration = 0, bitrate = 0, tagTypes }: IFormat, fileSize: number): boolean {
    const frameFraction = (duration * bitrate) / 8 / fileSize;
    return tagTypes.length === 0 && duration < MAX_FALSE_SYNC_SECONDS && frameFraction < MIN_FRAME_FRACTION;
}

/** Returns `null` for video, for audio that the player does not support, and for headers without audio. */
export function detectFormat(format: IFormat, fileSize: number): TrackFormat | null {
    const { container = '', codec = '', bitrate, hasVideo } = format;
    if (/^(MPEG-4\/AAC|ALAC)/.test(codec) && container !== 'CAF') {
        // In an M4A or M4B file, a video track holds chapter images.
        return hasVideo && !/^M4[AB]/.test(container) ? null : 'm4a';
    }
    // Only fragmented MP4 has audio data and no bitrate.
    if (!bitrate) {
        return null;
    }
    if (container === 'FLAC') {
        return 'flac';
    }
    if (container === 'WAVE') {
        return 'wav';
    }
    if (isFalseSync(format, fileSize)) {
        return null;
    }
    if (container.startsWith('ADTS')) {
        return 'aac';
    }
    return container === 'MPEG' && codec.endsWith('Layer 3') ? 'mp3' : null;
}

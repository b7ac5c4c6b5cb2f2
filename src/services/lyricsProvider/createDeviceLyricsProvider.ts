import { createLrclibProvider } from './createLrclibProvider';
import type { LyricsProvider } from './LyricsProvider';

const LRCLIB_BASE_URL = 'https://lrclib.net';

export function createDeviceLyricsProvider(): LyricsProvider {
    return createLrclibProvider({ baseUrl: LRCLIB_BASE_URL });
}

// SKELETON(lyrics): not implemented yet.
import type { LyricsProvider } from './LyricsProvider';

export function createDeviceLyricsProvider(): LyricsProvider {
    throw new Error('Not implemented');
}

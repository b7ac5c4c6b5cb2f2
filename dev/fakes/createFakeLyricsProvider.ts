// SKELETON(lyrics): not implemented yet.
import type { LyricsProvider } from '@/services/lyricsProvider/LyricsProvider';
import type { FakeContext } from './FakeContext';

export function createFakeLyricsProvider(_context: FakeContext): LyricsProvider {
    return {};
}

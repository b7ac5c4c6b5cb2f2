// SKELETON(companions): not implemented yet.
import type { Companion } from '@/services/companion/Companion';
import type { FakeContext } from './FakeContext';

export function createFakeCompanion(_context: FakeContext): Companion {
    return {};
}

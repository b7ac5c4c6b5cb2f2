// SKELETON(companions): not implemented yet.
import type { Watch } from '@/services/watch/Watch';
import type { FakeContext } from './FakeContext';

export function createFakeWatch(_context: FakeContext): Watch {
    return {};
}

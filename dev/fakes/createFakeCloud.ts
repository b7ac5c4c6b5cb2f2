// SKELETON(sync): not implemented yet.
import type { Cloud } from '@/services/cloud/Cloud';
import type { FakeContext } from './FakeContext';

export function createFakeCloud(_context: FakeContext): Cloud {
    return {};
}

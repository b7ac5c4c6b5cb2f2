// SKELETON(sharing): not implemented yet.
import type { ViewCapture } from '@/services/viewCapture/ViewCapture';
import type { FakeContext } from './FakeContext';

export function createFakeViewCapture(_context: FakeContext): ViewCapture {
    return {};
}

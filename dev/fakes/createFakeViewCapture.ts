import type { ViewCapture } from '@/services/viewCapture/ViewCapture';
import type { FakeContext } from './FakeContext';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];

/** Jest draws no pixels, so the file holds only the PNG signature. The preview uses the real library. */
export function createFakeViewCapture({ fileSystem }: FakeContext): ViewCapture {
    return { captureView: (_view, path) => fileSystem.writeFile(path, Uint8Array.from(PNG_SIGNATURE)) };
}

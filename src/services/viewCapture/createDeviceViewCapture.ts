import { fromBase64 } from '@exodus/bytes/base64.js';
import { captureRef } from 'react-native-view-shot';
import type { FileSystem } from '../fileSystem/FileSystem';
import type { ViewCapture } from './ViewCapture';

export function createDeviceViewCapture(fileSystem: FileSystem): ViewCapture {
    return {
        async captureView(view, path) {
            const base64 = await captureRef(view, { format: 'png', result: 'base64' });
            await fileSystem.writeFile(path, fromBase64(base64));
        },
    };
}

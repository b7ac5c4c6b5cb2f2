import NativeWatch, { type Spec } from '@/specs/NativeWatch';
import type { FileSystem } from '../fileSystem/FileSystem';
import type { Watch } from './Watch';

function getNativeWatch(): Spec {
    if (!NativeWatch) {
        throw new Error('The NativeWatch module does not exist on this platform');
    }
    return NativeWatch;
}

export function createDeviceWatch(fileSystem: FileSystem): Watch {
    return {
        sendFile: async ({ track, path, needsConversion }) =>
            getNativeWatch().sendFile(JSON.stringify(track), fileSystem.getUrl(path), needsConversion),
        cancelTransfer: async (trackId) => getNativeWatch().cancelTransfer(trackId),
        updateTrack: async (track) => getNativeWatch().updateTrack(JSON.stringify(track)),
        removeFile: async (trackId) => getNativeWatch().removeFile(trackId),
        subscribe(listener) {
            if (!NativeWatch) {
                return () => undefined;
            }
            const subscriptions = [
                NativeWatch.onStatus((status) => listener({ type: 'status', status })),
                NativeWatch.onTransferProgress((event) => listener({ type: 'transferProgress', ...event })),
                NativeWatch.onTransferFailure((event) => listener({ type: 'transferFailure', ...event })),
                NativeWatch.onCommand((event) => listener({ type: 'command', ...event })),
            ];
            NativeWatch.startEvents();
            return () => subscriptions.forEach((subscription) => subscription.remove());
        },
    };
}

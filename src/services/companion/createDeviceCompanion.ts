import NativeCompanion from '@/specs/NativeCompanion';
import type { Companion } from './Companion';

export function createDeviceCompanion(): Companion {
    return {
        publishSnapshot: (snapshot, artworkUrl) =>
            NativeCompanion.publishSnapshot(JSON.stringify(snapshot), artworkUrl),
        readEvents: () => NativeCompanion.readEvents(),
        deleteEvents: (eventIds) => NativeCompanion.deleteEvents(eventIds),
        subscribeToEvents(listener) {
            const subscription = NativeCompanion.onEventQueued(listener);
            NativeCompanion.startEvents();
            return () => subscription.remove();
        },
    };
}

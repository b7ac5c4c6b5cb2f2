import { createEmitter } from '@/domain/async/createEmitter';
import type { Network } from '@/services/network/Network';

export interface FakeNetwork extends Network {
    isOnline(): boolean;
    setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
    const changes = createEmitter<boolean>();
    let isOnline = true;
    return {
        subscribeToConnectivity(listener) {
            listener(isOnline);
            return changes.subscribe(listener);
        },
        isOnline: () => isOnline,
        setOnline(value) {
            isOnline = value;
            changes.emit(value);
        },
    };
}

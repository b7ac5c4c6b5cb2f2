import type { Subscribe } from '@/domain/async/createEmitter';

export interface Network {
    /** Reports whether the device has a connection: soon after subscribing, and on every change. */
    subscribeToConnectivity: Subscribe<boolean>;
}

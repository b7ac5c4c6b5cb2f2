import { RESCAN_DEBOUNCE_MS } from '@/store/library/listeners';
import { SETTLE_MS, type TestDevice } from './createTestDevice';

/** Lets the rescan that follows a change of the fake library finish. */
export function waitForRescan(): Promise<void> {
    return jest.advanceTimersByTimeAsync(RESCAN_DEBOUNCE_MS + SETTLE_MS);
}

/** Leaves the app and comes back, as after a visit to the system settings. */
export function returnToApp({ services: { appLifecycle } }: TestDevice): Promise<void> {
    appLifecycle.setForeground(false);
    appLifecycle.setForeground(true);
    return jest.advanceTimersByTimeAsync(SETTLE_MS);
}

import type { AppStore } from '@/store/createStore';
import type { RootState } from '@/store/types';

/** Resolves after the first action that leaves `isReady` true. */
export function waitForStoreState(store: AppStore, isReady: (state: RootState) => boolean): Promise<void> {
    return new Promise((resolve) => {
        const unsubscribe = store.subscribe(() => {
            if (isReady(store.getState())) {
                unsubscribe();
                resolve();
            }
        });
    });
}

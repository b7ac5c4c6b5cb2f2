import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import type { Services } from '@/services/Services';
import { addListeners } from './addListeners';
import { createPersistence } from './persistence/createPersistence';
import { MIGRATIONS } from './persistence/migrations';
import { PERSISTED_SLICE_NAMES, rootReducer } from './rootReducer';
import { salvageRow } from './storage/salvageRow';
import type { AppDispatch, RootState, StoreDependencies } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Creates the store. Nothing is read or started until `appLaunched` is dispatched. */
export function createStore(services: Services, migrations = MIGRATIONS): AppStore {
    const { reducer, persistence } = createPersistence({
        storage: services.storage,
        rootReducer,
        persistedSliceNames: PERSISTED_SLICE_NAMES,
        migrations,
        salvageRow,
        getStore: (): Store => store,
    });
    const dependencies: StoreDependencies = { ...services, persistence };
    const listeners = createListenerMiddleware<RootState, AppDispatch, StoreDependencies>({
        extra: dependencies,
        onError: (error) => services.logger.warn('A store listener failed', error),
    });
    addListeners(listeners.startListening);

    const store: AppStore = configureStore({
        reducer,
        devTools: false,
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({
                thunk: { extraArgument: dependencies },
                // Both checks walk the whole state on every action, which takes seconds with a large library.
                immutableCheck: false,
                serializableCheck: false,
            }).prepend(listeners.middleware),
    });
    return store;
}

import type { Reducer, Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import { createEmitter, type Subscribe } from '@/domain/async/createEmitter';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { createRowWriter, type RowWriter } from './createRowWriter';
import { getStorageVersion, migrateState, type Migration } from './migrations';
import { readStoredState, type SalvageRow } from './readStoredState';
import type { StoredState } from './rows';
import { splitLongValues } from './splitLongValues';

export interface StorageCondition {
    wasEmpty: boolean;
    hadCorruptRows: boolean;
}

export interface Persistence {
    /** Reads, migrates and rehydrates the state. After a rejection no row has changed, and it can be retried. */
    rehydrate(): Promise<StorageCondition>;
    /** Resolves once the current state is durably stored. Rejects if the write fails. */
    flush(): Promise<void>;
    /** Reports the error of each failed write, and `null` after each successful one. */
    subscribeToWrites: Subscribe<unknown>;
}

interface PersistenceOptions<State> {
    storage: KeyValueStorage;
    rootReducer: Reducer<State>;
    persistedSliceNames: string[];
    migrations: readonly Migration[];
    salvageRow: SalvageRow;
    getStore: () => Store;
}

/**
 * Connects redux-persist to row storage. The read and the migration happen before redux-persist starts,
 * because it treats a failure of either as empty storage and then overwrites every row.
 */
export function createPersistence<State extends object>({
    storage,
    rootReducer,
    persistedSliceNames,
    migrations,
    salvageRow,
    getStore,
}: PersistenceOptions<State>): { reducer: Reducer<State>; persistence: Persistence } {
    const rowStorage = splitLongValues(storage);
    const currentVersion = getStorageVersion(migrations);
    const versionSlice = { [currentVersion]: true };
    const writes = createEmitter<unknown>();
    let migratedState: StoredState | undefined;
    let writer: RowWriter | undefined;
    let persistor: Persistor | undefined;

    const reducer = persistReducer<State>(
        {
            key: 'starling',
            whitelist: persistedSliceNames,
            stateReconciler: autoMergeLevel2,
            timeout: 0,
            serialize: false,
            // @ts-expect-error redux-persist 6 reads this option but does not declare it.
            deserialize: false,
            storage: {
                getItem: async () => migratedState,
                setItem: async (_key: string, { _persist, ...slices }: StoredState) =>
                    writer?.saveState({ ...slices, version: versionSlice }),
                removeItem: () => Promise.reject(new Error('Purging the stored state is not supported')),
            },
        },
        rootReducer,
    ) as unknown as Reducer<State>;

    async function rehydrate(): Promise<StorageCondition> {
        const contents = await readStoredState(rowStorage, { currentVersion, salvageRow });
        const { version, ...slices } = contents.state;
        const wasEmpty = Object.keys(slices).length === 0;
        migratedState = wasEmpty ? undefined : migrateState(slices, contents.version, migrations);
        writer = createRowWriter(rowStorage, contents, writes.emit);
        await new Promise<void>((resolve) => {
            persistor = persistStore(getStore(), null, resolve);
        });
        migratedState = undefined;
        return { wasEmpty, hadCorruptRows: contents.quarantinedRows.size > 0 };
    }

    async function flush(): Promise<void> {
        if (!persistor || !writer) {
            throw new Error('flush() was called before rehydrate() succeeded');
        }
        // This passes the state to the writer synchronously, but resolves even if the write fails.
        persistor.flush();
        await writer.flush();
    }

    return { reducer, persistence: { rehydrate, flush, subscribeToWrites: writes.subscribe } };
}

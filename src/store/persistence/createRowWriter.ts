import { createTaskQueue } from '@/domain/async/createTaskQueue';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import type { StoredContents } from './readStoredState';
import { diffRows, type StoredState } from './rows';

export const WRITE_RETRY_DELAY_MS = 3000;

export interface RowWriter {
    /** Starts writing the rows of `state` that changed. A failed write is retried until it succeeds. */
    saveState(state: StoredState): void;
    /** Resolves once the last saved state is stored. Rejects if this attempt fails. */
    flush(): Promise<void>;
}

/** Writes states in order. It takes `contents` because nothing may be written before a successful read. */
export function createRowWriter(
    storage: KeyValueStorage,
    contents: StoredContents,
    onWriteSettled: (error: unknown) => void,
): RowWriter {
    const enqueueTask = createTaskQueue();
    // The first transaction copies the corrupt rows, so none is overwritten or removed without its copy.
    const unwrittenRows = new Map(contents.quarantinedRows);
    const unremovedKeys = new Set(contents.obsoleteKeys);
    let stagedState = contents.intactState;
    let latestState = contents.state;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function stageChanges(): void {
        const { writtenRows, removedKeys } = diffRows(stagedState, latestState);
        stagedState = latestState;
        for (const [key, text] of Object.entries(writtenRows)) {
            unwrittenRows.set(key, text);
            unremovedKeys.delete(key);
        }
        for (const key of removedKeys) {
            unwrittenRows.delete(key);
            unremovedKeys.add(key);
        }
    }

    async function writeChanges(): Promise<void> {
        stageChanges();
        if (unwrittenRows.size > 0) {
            await storage.setMany(Object.fromEntries(unwrittenRows));
            unwrittenRows.clear();
        }
        if (unremovedKeys.size > 0) {
            await storage.removeMany([...unremovedKeys]);
            unremovedKeys.clear();
        }
    }

    function flush(): Promise<void> {
        const write = enqueueTask(writeChanges);
        write.then(
            () => onWriteSettled(null),
            (error: unknown) => {
                clearTimeout(retryTimer);
                retryTimer = setTimeout(flush, WRITE_RETRY_DELAY_MS);
                onWriteSettled(error);
            },
        );
        return write;
    }

    return {
        saveState(state) {
            latestState = state;
            flush();
        },
        flush,
    };
}

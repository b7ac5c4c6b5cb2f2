import { useEffect, useState } from 'react';
import { createTaskQueue } from '@/domain/async/createTaskQueue';
import type { RootState } from '@/store/types';
import { useSnapshot } from './useSnapshot';

/**
 * `useSnapshot` for work that runs in chunks. It returns `undefined` at first, and then the latest result.
 * Loads run one at a time, and one that is superseded while it waits is skipped.
 */
export function useAsyncSnapshot<Value>(
    load: (state: RootState) => Promise<Value>,
    inputs: readonly unknown[],
): Value | undefined {
    const [loadValue] = useSnapshot((state) => () => load(state), inputs);
    const [enqueueTask] = useState(createTaskQueue);
    const [value, setValue] = useState<Value>();

    useEffect(() => {
        let isCurrent = true;
        enqueueTask(async () => isCurrent && setValue(await loadValue())).catch((error: unknown) =>
            // This passes the rejection to the error boundary.
            setValue(() => {
                throw error;
            }),
        );
        return () => {
            isCurrent = false;
        };
    }, [enqueueTask, loadValue]);

    return value;
}

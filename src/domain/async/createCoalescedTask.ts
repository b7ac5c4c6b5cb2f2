import { createTaskQueue } from './createTaskQueue';

/** Returns a function that runs `task`, one run at a time. Calls during a run share one further run. */
export function createCoalescedTask(task: () => Promise<void>): () => Promise<void> {
    const enqueueTask = createTaskQueue();
    let queuedRun: Promise<void> | null = null;
    return () => {
        queuedRun ??= enqueueTask(() => {
            queuedRun = null;
            return task();
        });
        return queuedRun;
    };
}

import type { EnqueueTask } from './createTaskQueue';

/** Returns a function that runs at most `maxRunningCount` tasks at once. The newest waiting task is next. */
export function createTaskStack(maxRunningCount: number): EnqueueTask {
    const waitingTasks: (() => Promise<void>)[] = [];
    let runningCount = 0;

    async function runWaitingTasks(): Promise<void> {
        runningCount++;
        for (let task = waitingTasks.pop(); task; task = waitingTasks.pop()) {
            await task();
        }
        runningCount--;
    }

    return (task) =>
        new Promise((resolve, reject) => {
            waitingTasks.push(() => Promise.resolve().then(task).then(resolve, reject));
            if (runningCount < maxRunningCount) {
                runWaitingTasks();
            }
        });
}

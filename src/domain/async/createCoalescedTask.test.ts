import { createCoalescedTask } from './createCoalescedTask';
import { yieldToEventLoop } from './processInChunks';

test('calls during a run share one further run', async () => {
    const task = jest.fn(yieldToEventLoop);
    const runTask = createCoalescedTask(task);
    runTask();
    await Promise.resolve();

    await Promise.all([runTask(), runTask(), runTask()]);

    expect(task).toHaveBeenCalledTimes(2);
});

test('a rejected run does not prevent the next', async () => {
    const runTask = createCoalescedTask(jest.fn().mockRejectedValueOnce(new Error('failed')));
    await expect(runTask()).rejects.toThrow('failed');

    await expect(runTask()).resolves.toBeUndefined();
});

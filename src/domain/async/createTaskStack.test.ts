import { createTaskStack } from './createTaskStack';

test('tasks past the limit start newest first', async () => {
    const pushTask = createTaskStack(2);
    const startOrder: number[] = [];

    await Promise.all([1, 2, 3, 4, 5].map((taskNumber) => pushTask(async () => startOrder.push(taskNumber))));

    expect(startOrder).toEqual([1, 2, 5, 4, 3]);
});

test('a rejected task does not stop the next', async () => {
    const pushTask = createTaskStack(1);
    const error = new Error('The task failed');

    const outcomes = await Promise.allSettled([
        pushTask(() => Promise.reject(error)),
        pushTask(async () => 2),
    ]);

    expect(outcomes).toEqual([
        { status: 'rejected', reason: error },
        { status: 'fulfilled', value: 2 },
    ]);
});

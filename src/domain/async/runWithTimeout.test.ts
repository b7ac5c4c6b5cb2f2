import { runWithTimeout } from './runWithTimeout';

const TIMEOUT_MS = 1000;
const TIMEOUT_ERROR = new Error('timeout');

/** Resolves with the result or the error of `task`, and with its signal after the timeout has passed. */
async function runPastTimeout(task: () => Promise<string>) {
    const taskMock = jest.fn((_signal: AbortSignal) => task());
    const outcome = runWithTimeout(taskMock, TIMEOUT_MS, () => TIMEOUT_ERROR).catch((error) => error);
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
    return { outcome: await outcome, signal: taskMock.mock.lastCall?.[0] };
}

const neverSettle = () => new Promise<string>(() => undefined);

beforeEach(() => jest.useFakeTimers());

test('a task that ends in time gives its result', async () => {
    expect((await runPastTimeout(async () => 'result')).outcome).toBe('result');
});

test('a task that ignores its signal still times out', async () => {
    expect((await runPastTimeout(neverSettle)).outcome).toBe(TIMEOUT_ERROR);
});

test.each([
    ['resolves', false, async () => 'result'],
    ['rejects', true, () => Promise.reject(new Error('failure'))],
    ['times out', true, neverSettle],
])('after a task %s, signal.aborted is %s', async (_name, expected, task) => {
    expect((await runPastTimeout(task)).signal?.aborted).toBe(expected);
});

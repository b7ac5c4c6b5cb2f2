/**
 * Rejects with `createTimeoutError()` after `timeoutMs`, even if `task` ignores its signal. Any failure
 * aborts the signal, which ends a download that is still running.
 */
export async function runWithTimeout<Result>(
    task: (signal: AbortSignal) => Promise<Result>,
    timeoutMs: number,
    createTimeoutError: () => Error,
): Promise<Result> {
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<never>((_resolve, reject) => {
        timer = setTimeout(() => reject(createTimeoutError()), timeoutMs);
    });
    try {
        return await Promise.race([task(controller.signal), timeout]);
    } catch (error) {
        controller.abort();
        throw error;
    } finally {
        clearTimeout(timer);
    }
}

const FIRST_RETRY_DELAYS_MS = [5000, 30_000];
const LATER_RETRY_DELAY_MS = 300_000;

export interface RetryTimer {
    /** Starts the next delay of the backoff, unless one is running. */
    scheduleRetry(): void;
    /** Cancels a scheduled retry and returns to the shortest delay. */
    resetBackoff(): void;
}

export function createRetryTimer(onRetry: () => void): RetryTimer {
    let retryCount = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;
    return {
        scheduleRetry() {
            timer ??= setTimeout(() => {
                timer = undefined;
                retryCount++;
                onRetry();
            }, FIRST_RETRY_DELAYS_MS[retryCount] ?? LATER_RETRY_DELAY_MS);
        },
        resetBackoff() {
            clearTimeout(timer);
            timer = undefined;
            retryCount = 0;
        },
    };
}

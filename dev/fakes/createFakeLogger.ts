import type { Logger } from '@/services/logger/Logger';

export interface FakeLogger extends Logger {
    messages: string[];
}

/** Records every message, and passes it on to `output`. */
export function createFakeLogger(output?: Logger): FakeLogger {
    const messages: string[] = [];
    return {
        messages,
        info(message) {
            messages.push(message);
            output?.info(message);
        },
        warn(message, cause) {
            const text = cause === undefined ? message : `${message}: ${String(cause)}`;
            messages.push(text);
            // Browser tests fail on console warnings, and they provoke these on purpose.
            output?.info(text);
        },
    };
}

import { APP_VERSION } from '@/appVersion';
import { createTaskQueue } from '@/domain/async/createTaskQueue';
import { sleep } from '@/domain/async/sleep';

/** Resolves with the parsed body, or with `null` for status 404. */
export type RequestJson = (
    path: string,
    parameters: Record<string, string | number>,
    signal: AbortSignal,
) => Promise<unknown>;

export const MAX_RESPONSE_SIZE = 4 * 1024 ** 2;

/** LRCLIB asks for sequential requests, at least this far apart. */
const REQUEST_INTERVAL_MS = 200;
const DEFAULT_RETRY_DELAY_MS = 5000;
/** A request waits this long at most for a Retry-After period to end. Beyond that, it fails at once. */
const MAX_WAIT_MS = 2000;
const THROTTLING_STATUSES = [429, 503];

/** These replace the platform's defaults, which would reveal the system version and the user's language. */
const HEADERS = { 'User-Agent': `Starling/${APP_VERSION} (app.starling.player)`, 'Accept-Language': '*' };

/** Retry-After holds either seconds or a date. */
function getRetryDelayMs(response: Response): number {
    const value = response.headers.get('Retry-After') ?? '';
    const delayMs = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now();
    return Number.isNaN(delayMs) ? DEFAULT_RETRY_DELAY_MS : delayMs;
}

function assertResponseSize(size: number): void {
    if (size > MAX_RESPONSE_SIZE) {
        throw new Error(`The response size ${size} exceeds the limit of ${MAX_RESPONSE_SIZE}`);
    }
}

async function readJson(response: Response): Promise<unknown> {
    if (response.status === 404) {
        return null;
    }
    if (!response.ok) {
        throw new Error(`LRCLIB responded with status ${response.status}`);
    }
    assertResponseSize(Number(response.headers.get('Content-Length')));
    const text = await response.text();
    assertResponseSize(text.length);
    return JSON.parse(text);
}

/** Sends one request at a time, and none during a Retry-After period. */
export function createLrclibClient(baseUrl: string): RequestJson {
    const enqueueTask = createTaskQueue();
    let nextRequestAt = 0;

    async function sendRequest(url: string, signal: AbortSignal): Promise<Response> {
        const waitMs = nextRequestAt - Date.now();
        if (waitMs > MAX_WAIT_MS) {
            throw new Error(`Retry-After allows no request for another ${waitMs} ms`);
        }
        await sleep(Math.max(0, waitMs));
        const response = await fetch(url, { headers: HEADERS, credentials: 'omit', signal });
        const retryDelayMs = THROTTLING_STATUSES.includes(response.status) ? getRetryDelayMs(response) : 0;
        nextRequestAt = Date.now() + Math.max(REQUEST_INTERVAL_MS, retryDelayMs);
        return response;
    }

    return (path, parameters, signal) =>
        enqueueTask(async () => {
            const pairs = Object.entries(parameters).map(
                ([name, value]) => `${name}=${encodeURIComponent(value)}`,
            );
            const url = `${baseUrl}${path}?${pairs.join('&')}`;
            const response = await sendRequest(url, signal);
            const shouldRetry = THROTTLING_STATUSES.includes(response.status);
            return readJson(shouldRetry ? await sendRequest(url, signal) : response);
        });
}

import path from 'node:path';
import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';
import type { PreviewOptions } from '../../dev/preview/previewOptions';

/** Warnings that third-party libraries print in a browser, and the error that the preview simulates. */
const EXPECTED_MESSAGES = [
    /Simulated render error/,
    /props\.pointerEvents is deprecated/,
    /"shadow\*" style props are deprecated/,
    /^Failed to parse audio contentType/,
    /^could not find scrollable ref/,
    // The browser player sends a HEAD request to the blob URL of an imported file.
    /ERR_METHOD_NOT_SUPPORTED/,
];

export interface PreviewDriver {
    page: Page;
    phone: Locator;
    panel: Locator;
    openApp(options?: Partial<PreviewOptions>): Promise<void>;
    /** Finds a button in the top sheet or the current screen. */
    getButton(name: string | RegExp): Locator;
    tapButton(name: string | RegExp): Promise<void>;
    getStars(title: string): Locator;
    /** Taps the button `name`, and picks `files`: paths that are absolute or relative to dev/fixtures. */
    pickFiles(name: string, files: string[]): Promise<void>;
}

function createDriver(page: Page, size: PreviewOptions['size']): PreviewDriver {
    const phone = page.getByTestId('phone');
    const getButton = (name: string | RegExp) => phone.getByRole('button', { name, exact: true }).first();
    return {
        page,
        phone,
        panel: page.getByTestId('dev-panel'),
        getButton,
        tapButton: (name) => getButton(name).click(),
        getStars: (title) => phone.getByRole('slider', { name: `Rating for ${title}`, exact: true }).first(),
        async openApp(options) {
            await page.goto(`/?${new URLSearchParams({ size, ...options })}`);
            await phone.waitFor();
        },
        async pickFiles(name, files) {
            const [chooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(name).click()]);
            await chooser.setFiles(files.map((file) => path.resolve(__dirname, '../../dev/fixtures', file)));
        },
    };
}

/** Playwright's `test` with the `app` fixture. A test fails if the app logs a console warning or error. */
export const test = baseTest.extend<{ app: PreviewDriver; phoneSize: PreviewOptions['size'] }>({
    phoneSize: ['390x844', { option: true }],
    app: async ({ page, phoneSize }, runTest) => {
        const problems: string[] = [];
        page.on('pageerror', (error) => problems.push(error.message));
        page.on('console', (message) => {
            const isProblem = message.type() === 'warning' || message.type() === 'error';
            if (isProblem && !EXPECTED_MESSAGES.some((pattern) => pattern.test(message.text()))) {
                problems.push(message.text());
            }
        });
        await runTest(createDriver(page, phoneSize));
        expect(problems).toEqual([]);
    },
});

export { expect };

import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const port = process.env.PORT ?? '8099';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
/** macOS applications are not on PATH. */
const MAC_PATHS = ['Chromium', 'Google Chrome'].map(
    (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

function findChromium(): string {
    const directories = (process.env.PATH ?? '').split(path.delimiter);
    const commandPaths = COMMAND_NAMES.flatMap((name) =>
        directories.map((directory) => path.join(directory, name)),
    );
    const executablePath = process.env.CHROMIUM_PATH ?? [...MAC_PATHS, ...commandPaths].find(existsSync);
    if (!executablePath) {
        throw new Error(
            'No Chromium or Chrome was found. Install one, or set CHROMIUM_PATH to its executable.',
        );
    }
    return executablePath;
}

export default defineConfig({
    outputDir: '../build/playwright',
    globalSetup: './support/buildPreviewBundle.ts',
    reporter: 'list',
    workers: 1,
    // These tests play real audio in real time. One that passes only on its retry is reported as flaky.
    retries: process.env.CI ? 1 : 0,
    timeout: 180_000,
    expect: { timeout: 30_000 },
    use: {
        baseURL: `http://localhost:${port}`,
        viewport: { width: 900, height: 1000 },
        actionTimeout: 45_000,
        launchOptions: {
            executablePath: findChromium(),
            args: ['--autoplay-policy=no-user-gesture-required', '--disable-quic'],
        },
    },
    projects: [
        { name: 'flows', testDir: 'flows' },
        { name: 'screenshots', testDir: 'screenshots' },
    ],
    webServer: {
        command: 'npm run dev',
        cwd: '..',
        env: { PORT: port },
        url: `http://localhost:${port}`,
        reuseExistingServer: true,
        timeout: 180_000,
    },
});

import { spawn } from 'node:child_process';
import path from 'node:path';

const port = process.env.PORT ?? '8081';

/** Keeps Expo from downloading, reporting usage and advertising itself on the local network. */
const OFFLINE_ENVIRONMENT = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_UNSTABLE_BONJOUR: '0',
};

const environment = {
    ...process.env,
    ...OFFLINE_ENVIRONMENT,
    // track-player's browser build cannot load its engine from a lazy bundle.
    EXPO_NO_METRO_LAZY: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    BROWSER: 'none',
};

console.log(`Starling preview: http://localhost:${port}`);

const expoArguments = ['start', path.join(__dirname, '..'), '--web', '--localhost', '--port', port];
const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    env: environment,
    stdio: 'inherit',
});
expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
process.on('SIGTERM', () => expo.kill('SIGTERM'));

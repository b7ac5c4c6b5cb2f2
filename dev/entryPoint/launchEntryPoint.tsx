import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { inspect } from 'node:util';
import { render } from '@testing-library/react-native';
import { AppRegistry, AppState } from 'react-native';
import type { FakeSong } from '../fakes/musicLibrary/fakeSongs';
import { installNodeFileModules } from '../testing/installNodeFileModules';
import { pressButton } from '../testing/interactions';
import { advanceTime, runEvent } from '../testing/renderApp';
import { installNativeModules } from './installNativeModules';

const SONGS: FakeSong[] = [{ title: 'Canopy' }, { title: 'Glaze' }, { title: 'Lichen' }];
/** The file of every song in Android's library. It has no lyrics. */
const SONG_FILE_PATH = path.join(__dirname, '../fixtures/audio/alac.m4a');

export type LaunchedPhone = Awaited<ReturnType<typeof launchEntryPoint>>;

/** Replaces every way in which JavaScript can reach the network with the one function that it returns. */
function mockNetwork() {
    const sendRequest = jest.fn<Promise<Response>, [string, RequestInit?]>();
    sendRequest.mockRejectedValue(new TypeError('Network request failed'));
    Object.assign(globalThis, { fetch: sendRequest, XMLHttpRequest: sendRequest, WebSocket: sendRequest });
    return sendRequest;
}

function mockKeystore(): Map<string, string> {
    const keystore = new Map<string, string>();
    jest.doMock('expo-secure-store', () => ({
        getItemAsync: async (key: string) => keystore.get(key) ?? null,
        setItemAsync: async (key: string, value: string) => keystore.set(key, value),
    }));
    return keystore;
}

/** Each message includes every nested property of the logged values. */
function captureLogMessages(): string[] {
    const messages: string[] = [];
    for (const level of ['debug', 'log', 'info', 'warn', 'error'] as const) {
        jest.spyOn(console, level).mockImplementation((...values) =>
            messages.push(inspect(values, { depth: null, showHidden: true, maxStringLength: null })),
        );
    }
    return messages;
}

/** Runs index.js on a fresh install, and renders the component that it registers. Call it once per file. */
export async function launchEntryPoint() {
    jest.useFakeTimers({ now: Date.now() });
    const containerDirectory = mkdtempSync(path.join(tmpdir(), 'starling-phone-'));
    installNodeFileModules(path.join(containerDirectory, 'Documents'), (location) =>
        location.startsWith('content:') ? SONG_FILE_PATH : location,
    );
    const phone = {
        ...installNativeModules(SONGS),
        containerDirectory,
        keystore: mockKeystore(),
        logMessages: captureLogMessages(),
        sendRequest: mockNetwork(),
        deleteFiles: () => rmSync(containerDirectory, { recursive: true }),
    };
    AppState.currentState = 'active';
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

    jest.requireActual('../../index.js');

    for (const [, provideComponent] of registerComponent.mock.calls) {
        const Root = provideComponent();
        render(<Root />);
    }
    await advanceTime();
    return phone;
}

/** Goes from the first screen of a fresh install to Now Playing. */
export async function playLibrarySong(title: string): Promise<void> {
    await pressButton('Library');
    await pressButton('Continue');
    await pressButton(title);
    await pressButton('Open Now Playing');
}

export function moveToBackground(): Promise<void> {
    AppState.currentState = 'background';
    const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
    return runEvent(() =>
        subscriptions.filter(([type]) => type === 'change').forEach(([, listener]) => listener('background')),
    );
}

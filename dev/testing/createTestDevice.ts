import type { Services } from '@/services/Services';
import { createStore, type AppStore } from '@/store/createStore';
import { appLaunched } from '@/store/lifecycle/actions';
import type { Migration } from '@/store/persistence/migrations';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import type { FakePlatform } from '../fakes/FakeContext';
import { createNodeMidiRenderer } from '../midi/createNodeMidiRenderer';
import { createFakeProcess, type FakeProcess } from './createFakeProcess';

/** Long enough for debounced listeners and a sheet's animation, and shorter than one playback tick. */
export const SETTLE_MS = 250;

export interface TestDevice {
    /** The fakes outlive the app, as a phone's storage does. Replace one before `launchApp` to share it. */
    services: FakeServices;
    /** Kills a running app, and starts a new one. */
    startApp(migrations?: Migration[]): AppStore;
    /** Calls `startApp`, and lets the launch settle. */
    launchApp(migrations?: Migration[]): Promise<AppStore>;
    /** Ends the app without warning: it gets no further event, and none of its calls arrives or returns. */
    killApp(): void;
}

/** Creates a phone with the app installed but not running. It switches Jest to fake timers. */
export function createTestDevice(platform: FakePlatform = 'ios'): TestDevice {
    jest.useFakeTimers({ now: Date.now() });
    const services = createFakeServices({ platform, createMidiRenderer: createNodeMidiRenderer });
    let appProcess: FakeProcess<Services> | undefined;

    function killApp(): void {
        appProcess?.kill();
        services.player.reset();
    }

    function startApp(migrations?: Migration[]): AppStore {
        killApp();
        appProcess = createFakeProcess<Services>(services);
        const store = createStore(appProcess.services, migrations);
        store.dispatch(appLaunched());
        return store;
    }

    async function launchApp(migrations?: Migration[]): Promise<AppStore> {
        const store = startApp(migrations);
        await jest.advanceTimersByTimeAsync(SETTLE_MS);
        return store;
    }

    return { services, startApp, launchApp, killApp };
}

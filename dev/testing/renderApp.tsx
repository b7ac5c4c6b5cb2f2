import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '@/App';
import type { AppStore } from '@/store/createStore';
import { FakeTimePicker } from '../fakes/FakeTimePicker';
import { createTestDevice, SETTLE_MS, type TestDevice } from './createTestDevice';

const NATIVE_VIEWS = { TimePicker: FakeTimePicker };

/** Creates a test device of the platform that the current Jest project runs. */
export function createTestPhone(): TestDevice {
    return createTestDevice(Platform.OS === 'android' ? 'android' : 'ios');
}

export async function advanceTime(durationMs = SETTLE_MS): Promise<void> {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `event`, such as a dispatch or a change in a fake, and lets the app settle. */
export async function runEvent(event: () => unknown): Promise<void> {
    await act(async () => {
        event();
    });
    await advanceTime();
}

/** Cold-launches the whole app on `device`. A second call kills the app and launches it again. */
export async function renderApp(device = createTestPhone()): Promise<AppStore> {
    if (!('isDetached' in screen)) {
        screen.unmount();
    }
    const store = await device.launchApp();
    render(<App store={store} nativeViews={NATIVE_VIEWS} />);
    await advanceTime();
    return store;
}

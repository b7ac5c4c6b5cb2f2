import { AppRegistry, AppState, Linking } from 'react-native';
import type { AppLifecycle } from './AppLifecycle';

/** MainActivity.kt starts this task when the app leaves the foreground, and ends it with a timeout. */
const BACKGROUND_TIMERS_TASK_NAME = 'StarlingBackgroundTimers';

export function createDeviceAppLifecycle(): AppLifecycle {
    // The task has no work of its own: Android runs JavaScript timers in the background while it is active.
    AppRegistry.registerHeadlessTask(
        BACKGROUND_TIMERS_TASK_NAME,
        () => () => new Promise<void>(() => undefined),
    );

    return {
        isInForeground: () => AppState.currentState === 'active',
        subscribeToForeground(listener) {
            // 'inactive' counts as leaving: iOS can end an app from the app switcher in that state.
            const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
            return () => subscription.remove();
        },
        getLaunchUrl: async () => (await Linking.getInitialURL()) ?? null,
        subscribeToUrls(listener) {
            const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
            return () => subscription.remove();
        },
    };
}

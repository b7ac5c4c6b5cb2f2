import { AppState, Linking } from 'react-native';
import type { AppLifecycle } from './AppLifecycle';

export function createDeviceAppLifecycle(): AppLifecycle {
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

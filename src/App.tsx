import { NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { useTheme } from 'styled-components/native';
import { AppThemeProvider } from '@/components/AppThemeProvider';
import { NativeViewsContext, type NativeViews } from '@/components/NativeViews';
import { NoticeProvider } from '@/components/notices/NoticeProvider';
import { SheetProvider } from '@/components/sheets/SheetProvider';
import { ErrorBoundary } from '@/components/status/ErrorBoundary';
import { RootNavigator } from '@/screens/RootNavigator';
import { StorageGate } from '@/screens/StorageGate';
import type { AppStore } from '@/store/createStore';
import { createNavigationTheme } from '@/theme/createNavigationTheme';

function Navigation() {
    const theme = useTheme();
    const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
    return (
        <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
            <NoticeProvider>
                <SheetProvider>
                    <RootNavigator />
                </SheetProvider>
            </NoticeProvider>
        </NavigationContainer>
    );
}

/** The whole interface. The entry point provides the safe area around it. */
export function App({ store, nativeViews }: { store: AppStore; nativeViews: NativeViews }) {
    return (
        <GestureHandlerRootView>
            <Provider store={store}>
                <NativeViewsContext value={nativeViews}>
                    <AppThemeProvider>
                        <ErrorBoundary>
                            <StorageGate>
                                <Navigation />
                            </StorageGate>
                        </ErrorBoundary>
                    </AppThemeProvider>
                </NativeViewsContext>
            </Provider>
        </GestureHandlerRootView>
    );
}

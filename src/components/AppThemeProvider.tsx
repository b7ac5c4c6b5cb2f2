import { useEffect, type PropsWithChildren } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { useAppSelector } from '@/store/hooks';
import { darkTheme, lightTheme } from '@/theme';

/** Provides the theme that the Appearance setting selects. */
export function AppThemeProvider({ children }: PropsWithChildren) {
    const systemScheme = useColorScheme();
    const appearance = useAppSelector((state) => state.settings.appearance);
    const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

    // The keyboard and the system's dialogs follow this, not the theme.
    useEffect(() => {
        Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    }, [appearance]);

    return (
        <ThemeProvider theme={isDark ? darkTheme : lightTheme}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            {children}
        </ThemeProvider>
    );
}

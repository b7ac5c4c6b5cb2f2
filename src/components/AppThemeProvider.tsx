import type { PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { useAppSelector } from '@/store/hooks';
import { darkTheme, lightTheme } from '@/theme';

/** Provides the theme that the Appearance setting selects. */
export function AppThemeProvider({ children }: PropsWithChildren) {
    const systemScheme = useColorScheme();
    const appearance = useAppSelector((state) => state.settings.appearance);
    const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
    return (
        <ThemeProvider theme={isDark ? darkTheme : lightTheme}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            {children}
        </ThemeProvider>
    );
}

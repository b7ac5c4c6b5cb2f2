import type { Theme as NavigationTheme } from '@react-navigation/native';
import { fonts, type Theme } from '.';

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
    return {
        dark: isDark,
        colors: {
            primary: colors.accent,
            background: colors.background,
            card: colors.background,
            text: colors.text,
            border: colors.strongFill,
            notification: colors.danger,
        },
        fonts: {
            regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
            medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
            bold: { fontFamily: fonts.semibold, fontWeight: 'normal' },
            heavy: { fontFamily: fonts.semibold, fontWeight: 'normal' },
        },
    };
}

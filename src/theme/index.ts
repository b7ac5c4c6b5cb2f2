const lightColors = {
    background: '#FFFFFF',
    elevatedBackground: '#FFFFFF',
    /** A control that sits on a `fill` card. */
    control: '#FFFFFF',
    text: '#111111',
    secondaryText: '#6B6B70',
    outline: '#8E8E93',
    fill: 'rgba(0, 0, 0, 0.04)',
    strongFill: 'rgba(0, 0, 0, 0.1)',
    accent: '#A85700',
    accentFill: 'rgba(240, 144, 0, 0.11)',
    star: '#F09000',
    love: '#D70F37',
    danger: '#D70F37',
    /** Text and icons on artwork or on a saturated color. */
    white: '#FFFFFF',
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
    isDark: boolean;
    colors: Record<ColorName, string>;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };

export const darkTheme: Theme = {
    isDark: true,
    colors: {
        background: '#111111',
        elevatedBackground: '#262626',
        control: '#373739',
        text: '#FFFFFF',
        secondaryText: '#A1A1A6',
        outline: '#7C7C80',
        fill: 'rgba(255, 255, 255, 0.07)',
        strongFill: 'rgba(255, 255, 255, 0.16)',
        accent: '#FFB224',
        accentFill: 'rgba(255, 178, 36, 0.12)',
        star: '#FFB224',
        love: '#FF5C7A',
        danger: '#FF7089',
        white: '#FFFFFF',
    },
};

/** PostScript names, which are also the font file names, so that one value serves both platforms. */
export const fonts = {
    light: 'Inter-Light',
    regular: 'Inter-Regular',
    medium: 'Inter-Medium',
    semibold: 'Inter-SemiBold',
};

export const radii = { thumbnail: 6, control: 10, artwork: 12, card: 14, ratingBar: 20 };

export const PAGE_MARGIN = 16;
export const MIN_TOUCH_SIZE = 44;

export const floatingShadow = { boxShadow: '0 4px 18px rgba(0, 0, 0, 0.16)' };
export const controlShadow = { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.16)' };

import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';
import { mapComponentProps } from './mapComponentProps';

function scaleLength(length: number | undefined): string | undefined {
    return length === undefined
        ? undefined
        : `calc(${length}px * min(var(--font-scale, 1), var(--max-font-scale, infinity)))`;
}

/** Nested text inherits `--max-font-scale`, as it inherits `maxFontSizeMultiplier` on a phone. */
function addScaledStyle(props: TextProps): object {
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    const scaledStyle = {
        '--max-font-scale': props.allowFontScaling === false ? '1' : props.maxFontSizeMultiplier?.toString(),
        fontSize: scaleLength(fontSize),
        lineHeight: scaleLength(lineHeight),
    };
    return { ...props, style: [props.style, scaledStyle] };
}

/** Makes text follow `setFontScale`. react-native-web has no counterpart of a phone's text size setting. */
export function enableFontScaling(): void {
    mapComponentProps(Text, addScaledStyle);
    mapComponentProps(TextInput, addScaledStyle);
    // As the first listener, this amends the dimensions before `useWindowDimensions` receives them.
    Dimensions.addEventListener('change', ({ window }) => {
        window.fontScale = Number(document.body.style.getPropertyValue('--font-scale') || 1);
    });
}

export function setFontScale(fontScale: number): void {
    document.body.style.setProperty('--font-scale', String(fontScale));
    visualViewport?.dispatchEvent(new Event('resize'));
}

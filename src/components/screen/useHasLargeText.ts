import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** With large text, rows stack their parts and decorations are left out, so that the text is not cut off. */
export function useHasLargeText(): boolean {
    return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

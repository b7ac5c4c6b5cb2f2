import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** With large text, the parts of a row go below one another, because side by side they would be cut off. */
export function useHasLargeText(): boolean {
    return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

import type { ViewProps } from 'react-native';

interface AdjustableOptions {
    label: string;
    valueText: string | undefined;
    onAdjust: (step: 1 | -1) => void;
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns the props of a view whose value a screen reader changes with a swipe up or down. */
export function getAdjustableProps({ label, valueText, onAdjust }: AdjustableOptions): ViewProps {
    return {
        accessible: true,
        // Not `role: 'slider'`, which sets no trait on iOS, so VoiceOver would not offer the swipe.
        accessibilityRole: 'adjustable',
        'aria-label': label,
        'aria-valuetext': valueText,
        accessibilityActions: ADJUST_ACTIONS,
        onAccessibilityAction: ({ nativeEvent }) => onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
    };
}

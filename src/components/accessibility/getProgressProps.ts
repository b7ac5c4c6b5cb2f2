import type { ViewProps } from 'react-native';

/** Returns the props of a view that screen readers get as a progress bar. `fraction` is from 0 to 1. */
export function getProgressProps(label: string, fraction: number): ViewProps {
    return {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        // `fraction` is NaN for a task without items.
        'aria-valuenow': Math.round(fraction * 100) || 0,
    };
}

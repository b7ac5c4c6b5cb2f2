import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef } from 'react';

/**
 * Returns press handlers that call the `onTap` of the moment of touch-down. So a tap rates the track that
 * the user saw, even if the next track starts before the finger lifts.
 */
export function useRatingPress(onTap: () => void): { onPressIn: () => void; onPress: () => void } {
    const onTapAtTouchDown = useRef<(() => void) | null>(null);
    return {
        onPressIn() {
            onTapAtTouchDown.current = onTap;
        },
        onPress() {
            (onTapAtTouchDown.current ?? onTap)();
            onTapAtTouchDown.current = null;
            // It rejects on a device without a vibrator.
            impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
        },
    };
}

import type { PropsWithChildren } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { MIN_TOUCH_SIZE } from '@/theme';
import { Icon, type IconProps } from '../Icon';
import { useRatingPress } from './useRatingPress';

/** `large` is for the rating bar, and `row` for list rows and the mini player. */
export type RatingSize = 'large' | 'row';

interface RatingButtonProps extends PressableProps {
    size: RatingSize;
    iconProps: IconProps;
    onTap: () => void;
}

const SPRING = { duration: 220, dampingRatio: 0.45 };
const CENTERED: ViewStyle = {
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'stretch',
    minHeight: MIN_TOUCH_SIZE,
};
const TARGET_STYLES: Record<RatingSize, ViewStyle> = {
    large: { ...CENTERED, minWidth: MIN_TOUCH_SIZE, flexGrow: 1 },
    row: { ...CENTERED, width: 24 },
};

function PressSpring({ isPressed, children }: PropsWithChildren<{ isPressed: boolean }>) {
    const style = useAnimatedStyle(() => ({
        transform: [{ scale: withSpring(isPressed ? 0.78 : 1, SPRING) }],
    }));
    return <Animated.View style={style}>{children}</Animated.View>;
}

/**
 * One star, heart or thumbs-down. It uses React Native's `Pressable`, not a gesture handler, because a
 * scroll view withholds from it the touch that stops a scroll.
 */
export function RatingButton({ size, iconProps, onTap, ...props }: RatingButtonProps) {
    const pressHandlers = useRatingPress(onTap);
    const icon = <Icon {...iconProps} />;
    return (
        <Pressable
            {...props}
            {...pressHandlers}
            style={({ pressed }) => [TARGET_STYLES[size], pressed && { opacity: 0.7 }]}
        >
            {({ pressed }) =>
                size === 'large' ? <PressSpring isPressed={pressed}>{icon}</PressSpring> : icon
            }
        </Pressable>
    );
}

import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

const PRESSED_STYLE = { opacity: 0.55 };
const DISABLED_STYLE = { opacity: 0.4 };

/** The base of every control: a button that dims while it is pressed or disabled. */
export function Touchable({ style, ...props }: TouchableProps) {
    return (
        <Pressable
            role="button"
            {...props}
            style={({ pressed }) => [style, pressed && PRESSED_STYLE, props.disabled && DISABLED_STYLE]}
        />
    );
}

import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { controlShadow } from '@/theme';
import { Touchable } from '../buttons/Touchable';
import { ListRow, type ListRowContentProps } from './ListRow';

interface ToggleProps {
    isOn: boolean;
    onChange: (isOn: boolean) => void;
    disabled?: boolean;
}

const THUMB_TRAVEL = 20;

const Groove = styled.View<{ $isOn: boolean }>`
    width: 50px;
    padding: 2px;
    border-radius: 15px;
    background-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.star : theme.colors.strongFill)};
`;

const Thumb = styled.View`
    width: 26px;
    height: 26px;
    border-radius: 13px;
    background-color: ${({ theme }) => theme.colors.white};
`;

function ToggleIndicator({ isOn }: { isOn: boolean }) {
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
    }));
    return (
        <Groove $isOn={isOn}>
            <Animated.View style={thumbStyle}>
                <Thumb style={controlShadow} />
            </Animated.View>
        </Groove>
    );
}

export function Toggle({ label, isOn, onChange, disabled }: ToggleProps & { label: string }) {
    return (
        <Touchable
            role="switch"
            aria-label={label}
            aria-checked={isOn}
            disabled={disabled}
            hitSlop={8}
            onPress={() => onChange(!isOn)}
        >
            <ToggleIndicator isOn={isOn} />
        </Touchable>
    );
}

/** A row of a `Section` that is one switch. */
export function ToggleRow({ isOn, onChange, ...rowProps }: ToggleProps & ListRowContentProps) {
    return (
        <ListRow
            {...rowProps}
            role="switch"
            aria-checked={isOn}
            onPress={() => onChange(!isOn)}
            accessory={<ToggleIndicator isOn={isOn} />}
        />
    );
}

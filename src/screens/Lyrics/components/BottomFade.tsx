import { useId } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';

export const FADE_HEIGHT = 56;

const Overlay = styled.View`
    position: absolute;
    right: 0;
    bottom: 0;
    left: 0;
    height: ${FADE_HEIGHT}px;
    pointer-events: none;
`;

/** Fades the lines into the page where they scroll under the controls. */
export function BottomFade() {
    const { colors } = useTheme();
    const gradientId = useId();
    return (
        <Overlay aria-hidden>
            <Svg width="100%" height="100%">
                <Defs>
                    <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                        <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
                        <Stop offset={0.9} stopColor={colors.background} stopOpacity={1} />
                    </LinearGradient>
                </Defs>
                <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
            </Svg>
        </Overlay>
    );
}

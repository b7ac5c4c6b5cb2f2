import styled from 'styled-components/native';
import { fonts, type ColorName } from '@/theme';
import { BodyText, COMPACT_FONT_SCALE } from '../Typography';
import { formatTimeParts } from './formatTime';

const Digits = styled(BodyText)`
    font-family: ${fonts.light};
    font-size: 40px;
    letter-spacing: -1.5px;
`;

const Meridiem = styled(BodyText)`
    font-size: 17px;
    letter-spacing: 0;
`;

export function LargeTime({ time, color }: { time: string; color?: ColorName }) {
    const { digits, meridiem } = formatTimeParts(time);
    return (
        <Digits $color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {digits}
            {meridiem !== null && <Meridiem $color={color}> {meridiem}</Meridiem>}
        </Digits>
    );
}

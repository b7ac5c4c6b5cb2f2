import styled from 'styled-components/native';
import { COMPACT_FONT_SCALE, StrongCaption } from '@/components/Typography';
import { formatWeekday } from '../weekdays';

const Circle = styled.View<{ $size: number; $isSelected: boolean }>`
    width: ${({ $size }) => $size}px;
    height: ${({ $size }) => $size}px;
    align-items: center;
    justify-content: center;
    border-radius: ${({ $size }) => $size / 2}px;
    background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.accentFill : 'transparent')};
`;

export function DayBadge({ day, isSelected, size }: { day: number; isSelected: boolean; size: number }) {
    return (
        <Circle $size={size} $isSelected={isSelected}>
            <StrongCaption
                $color={isSelected ? 'accent' : 'secondaryText'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
                {formatWeekday(day).charAt(0)}
            </StrongCaption>
        </Circle>
    );
}

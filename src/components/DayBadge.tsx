import styled, { useTheme } from 'styled-components/native';
import { formatWeekday } from '@/i18n/weekdays';
import type { ColorName } from '@/theme';
import { COMPACT_FONT_SCALE, StrongCaption } from './Typography';

/** On a light card, accent text on `accentFill` has a contrast below 4.5. */
const SELECTED_COLORS = {
    light: { background: 'star', content: 'text' },
    dark: { background: 'accentFill', content: 'accent' },
} as const;

const Circle = styled.View<{ $size: number; $background: ColorName | null }>`
    width: ${({ $size }) => $size}px;
    height: ${({ $size }) => $size}px;
    align-items: center;
    justify-content: center;
    border-radius: ${({ $size }) => $size / 2}px;
    background-color: ${({ theme, $background }) => ($background ? theme.colors[$background] : 'transparent')};
`;

export function DayBadge({ day, isSelected, size }: { day: number; isSelected: boolean; size: number }) {
    const { background, content } = SELECTED_COLORS[useTheme().isDark ? 'dark' : 'light'];
    return (
        <Circle $size={size} $background={isSelected ? background : null}>
            <StrongCaption
                $color={isSelected ? content : 'secondaryText'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
                {formatWeekday(day).charAt(0)}
            </StrongCaption>
        </Circle>
    );
}

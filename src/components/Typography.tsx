import styled from 'styled-components/native';
import { fonts, type ColorName } from '@/theme';

/** Text in bars and fixed-height controls grows with the system setting only up to this factor. */
export const COMPACT_FONT_SCALE = 1.3;
/** Titles start large, and beyond this factor their words no longer fit a line. */
const TITLE_FONT_SCALE = 1.5;

export const BodyText = styled.Text<{ $color?: ColorName; $isCentered?: boolean }>`
    color: ${({ theme, $color = 'text' }) => theme.colors[$color]};
    font-family: ${fonts.regular};
    font-size: 15px;
    ${({ $isCentered }) => $isCentered && 'text-align: center;'}
`;

export const ScreenTitle = styled(BodyText)`
    font-family: ${fonts.semibold};
    font-size: 28px;
    letter-spacing: -0.5px;
`;

export const Title = styled(BodyText).attrs(({ maxFontSizeMultiplier = TITLE_FONT_SCALE }) => ({
    maxFontSizeMultiplier,
}))`
    font-family: ${fonts.semibold};
    font-size: 24px;
    letter-spacing: -0.4px;
`;

export const Heading = styled(BodyText)`
    font-family: ${fonts.semibold};
    font-size: 17px;
    letter-spacing: -0.2px;
`;

export const Subtitle = styled(BodyText)`
    color: ${({ theme, $color = 'secondaryText' }) => theme.colors[$color]};
    font-size: 16px;
    line-height: 23px;
`;

export const Label = styled(BodyText)`
    font-family: ${fonts.medium};
`;

export const Caption = styled(Subtitle)`
    font-size: 13px;
    line-height: 18px;
`;

export const StrongCaption = styled(Caption)`
    font-family: ${fonts.semibold};
`;

export const TimeCaption = styled(Caption)`
    font-variant: tabular-nums;
`;

export const TabLabel = styled(Subtitle).attrs({ maxFontSizeMultiplier: COMPACT_FONT_SCALE })`
    font-family: ${fonts.medium};
    font-size: 11px;
    line-height: 14px;
`;

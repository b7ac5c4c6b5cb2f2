import styled from 'styled-components/native';
import type { ColorName } from '@/theme';
import { Row } from '../Layout';
import { ProgressBar } from '../status/ProgressBar';
import { COMPACT_FONT_SCALE, TimeCaption } from '../Typography';

interface CaptionedProgressProps {
    /** From 0 to 1. */
    fraction: number;
    color: ColorName;
    isEnlarged?: boolean;
    startCaption: string;
    endCaption: string;
}

const BarArea = styled.View`
    height: 28px;
    padding-top: 6px;
    justify-content: center;
`;

const Captions = styled(Row)`
    justify-content: space-between;
`;

/** The layout of the seek bar, shared by whatever replaces it so that the controls below do not move. */
export function CaptionedProgress({
    fraction,
    color,
    isEnlarged,
    startCaption,
    endCaption,
}: CaptionedProgressProps) {
    return (
        <>
            <BarArea>
                <ProgressBar fraction={fraction} color={color} height={isEnlarged ? 8 : 5} />
            </BarArea>
            <Captions>
                <TimeCaption maxFontSizeMultiplier={COMPACT_FONT_SCALE}>{startCaption}</TimeCaption>
                <TimeCaption maxFontSizeMultiplier={COMPACT_FONT_SCALE}>{endCaption}</TimeCaption>
            </Captions>
        </>
    );
}

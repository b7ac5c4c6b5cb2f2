import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { MIN_TOUCH_SIZE } from '@/theme';
import { Row } from '../Layout';
import { COMPACT_FONT_SCALE, Heading } from '../Typography';
import { BackButton } from './BackButton';

interface NavigationBarProps {
    title?: ReactNode;
    /** The default is the back button. */
    left?: ReactNode;
    right?: ReactNode;
}

/** The z-index keeps the bar above the glow of artwork below it. */
const Bar = styled(Row)`
    z-index: 1;
    min-height: 48px;
    padding: 0 4px;
`;

/** A wide slot fits two icon buttons or one text button. Both slots are equal, which centers the title. */
const LeftSlot = styled(Row)<{ $isWide: boolean }>`
    width: ${({ $isWide }) => ($isWide ? 92 : MIN_TOUCH_SIZE)}px;
`;

const RightSlot = styled(LeftSlot)`
    justify-content: flex-end;
`;

const TitleSlot = styled.View`
    flex: 1;
    align-items: center;
`;

export function NavigationBar({ title, left = <BackButton />, right }: NavigationBarProps) {
    const hasActions = Boolean(right);
    return (
        <Bar>
            <LeftSlot $isWide={hasActions}>{left}</LeftSlot>
            <TitleSlot>
                {typeof title === 'string' ? (
                    <Heading role="heading" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                        {title}
                    </Heading>
                ) : (
                    title
                )}
            </TitleSlot>
            <RightSlot $isWide={hasActions}>{right}</RightSlot>
        </Bar>
    );
}

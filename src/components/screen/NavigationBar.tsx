import type { ReactNode } from 'react';
import styled from 'styled-components/native';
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

const LeftSlot = styled(Row)`
    flex: 1;
`;

const RightSlot = styled(LeftSlot)`
    justify-content: flex-end;
`;

const TitleSlot = styled.View`
    max-width: 54%;
    align-items: center;
`;

export function NavigationBar({ title, left = <BackButton />, right }: NavigationBarProps) {
    return (
        <Bar>
            <LeftSlot>{left}</LeftSlot>
            <TitleSlot>
                {typeof title === 'string' ? (
                    <Heading role="heading" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                        {title}
                    </Heading>
                ) : (
                    title
                )}
            </TitleSlot>
            <RightSlot>{right}</RightSlot>
        </Bar>
    );
}

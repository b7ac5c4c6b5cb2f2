import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { PAGE_MARGIN, type ColorName } from '@/theme';
import { Touchable, type TouchableProps } from '../buttons/Touchable';
import { Fill } from '../Layout';
import { useHasLargeText } from '../screen/useHasLargeText';
import { Caption, Label } from '../Typography';

interface LinkRowProps extends TouchableProps {
    title: string;
    titleColor?: ColorName;
    caption?: string;
    leading: ReactNode;
    trailing?: ReactNode;
}

const Container = styled(Touchable)`
    flex-direction: row;
    align-items: center;
    gap: 10px;
    padding: 8px ${PAGE_MARGIN}px;
`;

/** A row with the layout of a track row, for an artist, a playlist or an action. */
export function LinkRow({ title, titleColor, caption, leading, trailing, ...props }: LinkRowProps) {
    const hasLargeText = useHasLargeText();
    return (
        <Container aria-label={title} aria-valuetext={caption} {...props}>
            {!hasLargeText && leading}
            <Fill $gap={2}>
                <Label numberOfLines={hasLargeText ? 2 : 1} $color={titleColor}>
                    {title}
                </Label>
                {caption !== undefined && <Caption numberOfLines={2}>{caption}</Caption>}
            </Fill>
            {trailing}
        </Container>
    );
}

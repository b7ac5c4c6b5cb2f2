import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { Card, Column } from '../Layout';
import { Caption, StrongCaption } from '../Typography';

const DIVIDER_WIDTH = 1;

/** A row of a `Section`, with a divider above it. */
export const SectionRow = styled.View`
    flex-direction: row;
    align-items: center;
    gap: 10px;
    min-height: 53px;
    margin-left: 14px;
    padding: 4px 14px 4px 0;
    border-top-width: ${DIVIDER_WIDTH}px;
    border-top-color: ${({ theme }) => theme.colors.strongFill};
`;

/** Moves the first row's divider outside the card, which clips it. */
const Rows = styled.View`
    margin-top: -${DIVIDER_WIDTH}px;
`;

export function Section({ title, footer, children }: PropsWithChildren<{ title?: string; footer?: string }>) {
    return (
        <Column $gap={6}>
            {title !== undefined && <StrongCaption role="heading">{title}</StrongCaption>}
            <Card>
                <Rows>{children}</Rows>
            </Card>
            {footer !== undefined && <Caption>{footer}</Caption>}
        </Column>
    );
}

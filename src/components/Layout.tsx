import styled from 'styled-components/native';
import { radii } from '@/theme';

export const Row = styled.View<{ $gap?: number }>`
    flex-direction: row;
    align-items: center;
    gap: ${({ $gap = 0 }) => $gap}px;
`;

export const Column = styled.View<{ $gap?: number }>`
    gap: ${({ $gap = 0 }) => $gap}px;
`;

/** Takes the remaining space of its parent. */
export const Fill = styled(Column)`
    flex: 1;
`;

export const Card = styled.View`
    background-color: ${({ theme }) => theme.colors.fill};
    border-radius: ${radii.card}px;
    overflow: hidden;
`;

import styled from 'styled-components/native';
import type { ColorName } from '@/theme';

interface ProgressBarProps {
    /** From 0 to 1. */
    fraction: number;
    color?: ColorName;
    height?: number;
}

const Bar = styled.View<{ $color: ColorName }>`
    border-radius: 4px;
    background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

export function ProgressBar({ fraction, color = 'star', height = 4 }: ProgressBarProps) {
    const percentage = Math.min(1, Math.max(0, fraction || 0)) * 100;
    return (
        <Bar $color="strongFill">
            <Bar $color={color} style={{ height, width: `${percentage}%` }} />
        </Bar>
    );
}

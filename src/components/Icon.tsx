import type { LucideIcon } from 'lucide-react-native';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '@/theme';

export interface IconProps {
    icon: LucideIcon;
    size?: number;
    color?: ColorName;
    isFilled?: boolean;
    strokeWidth?: number;
}

export function Icon({
    icon: Glyph,
    size = 22,
    color = 'text',
    isFilled = false,
    strokeWidth = 1.8,
}: IconProps) {
    const colorValue = useTheme().colors[color];
    return (
        <Glyph
            size={size}
            color={colorValue}
            fill={isFilled ? colorValue : 'none'}
            strokeWidth={strokeWidth}
        />
    );
}

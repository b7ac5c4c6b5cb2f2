import type { LucideIcon } from 'lucide-react-native';
import styled from 'styled-components/native';
import { MIN_TOUCH_SIZE, type ColorName } from '@/theme';
import { Icon } from '../Icon';
import { COMPACT_FONT_SCALE, Label } from '../Typography';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends TouchableProps {
    title: string;
    icon?: LucideIcon;
    color?: ColorName;
}

const Container = styled(Touchable)`
    flex-direction: row;
    align-items: center;
    justify-content: center;
    gap: 6px;
    min-width: ${MIN_TOUCH_SIZE}px;
    min-height: ${MIN_TOUCH_SIZE}px;
    padding: 0 12px;
`;

export function TextButton({ title, icon, color = 'accent', ...props }: TextButtonProps) {
    return (
        <Container {...props}>
            {icon && <Icon icon={icon} size={18} color={color} />}
            <Label $color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {title}
            </Label>
        </Container>
    );
}

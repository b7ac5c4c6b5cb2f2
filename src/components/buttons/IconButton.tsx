import styled from 'styled-components/native';
import { MIN_TOUCH_SIZE } from '@/theme';
import { Icon, type IconProps } from '../Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps, IconProps {
    label: string;
}

const Container = styled(Touchable)`
    min-width: ${MIN_TOUCH_SIZE}px;
    min-height: ${MIN_TOUCH_SIZE}px;
    align-items: center;
    justify-content: center;
`;

export function IconButton({ label, icon, size, color, isFilled, strokeWidth, ...props }: IconButtonProps) {
    return (
        <Container aria-label={label} {...props}>
            <Icon icon={icon} size={size} color={color} isFilled={isFilled} strokeWidth={strokeWidth} />
        </Container>
    );
}

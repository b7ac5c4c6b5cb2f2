import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import styled from 'styled-components/native';
import type { ColorName } from '@/theme';
import { TextButton } from '../buttons/TextButton';
import { Icon } from '../Icon';
import { Card, Fill } from '../Layout';
import { useHasLargeText } from '../screen/useHasLargeText';
import { Caption, Label } from '../Typography';

interface BannerProps {
    title: string;
    message?: string;
    icon?: LucideIcon;
    iconColor?: ColorName;
    action?: { title: string; onPress: () => void };
}

const Container = styled(Card)`
    flex-direction: row;
    gap: 12px;
    padding: 14px;
`;

const ActionButton = styled(TextButton)`
    align-self: flex-start;
    margin: -4px 0 -12px -12px;
`;

/** A problem or a hint inside a screen, with the next step. The default icon is a warning. */
export function Banner({ title, message, icon = TriangleAlert, iconColor = 'danger', action }: BannerProps) {
    const hasLargeText = useHasLargeText();
    return (
        <Container aria-live="polite">
            {!hasLargeText && <Icon icon={icon} size={20} color={iconColor} />}
            <Fill $gap={2}>
                <Label>{title}</Label>
                {message !== undefined && <Caption>{message}</Caption>}
                {action && <ActionButton {...action} />}
            </Fill>
        </Container>
    );
}

import type { LucideIcon } from 'lucide-react-native';
import styled from 'styled-components/native';
import { fonts, MIN_TOUCH_SIZE } from '@/theme';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Caption, COMPACT_FONT_SCALE } from '../Typography';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
    title: string;
    icon?: LucideIcon;
    /** Inverts the colors: for a selected filter, or the main action of a title bar. */
    isProminent?: boolean;
}

const Target = styled(Touchable)`
    min-height: ${MIN_TOUCH_SIZE}px;
    justify-content: center;
`;

const Pill = styled(Row)<{ $isProminent: boolean }>`
    min-width: ${MIN_TOUCH_SIZE}px;
    justify-content: center;
    padding: 7px 13px;
    border-radius: 20px;
    background-color: ${({ theme, $isProminent }) => ($isProminent ? theme.colors.text : theme.colors.fill)};
`;

const ChipLabel = styled(Caption)`
    font-family: ${fonts.medium};
`;

export function Chip({ title, icon, isProminent = false, ...props }: ChipProps) {
    const color = isProminent ? 'background' : 'text';
    return (
        <Target {...props}>
            <Pill $gap={5} $isProminent={isProminent}>
                {icon && <Icon icon={icon} size={14} color={color} strokeWidth={2.2} />}
                <ChipLabel $color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                    {title}
                </ChipLabel>
            </Pill>
        </Target>
    );
}

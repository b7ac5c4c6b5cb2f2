import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { radii, type ColorName } from '@/theme';
import { Icon } from '../Icon';
import { useHasLargeText } from '../screen/useHasLargeText';
import { COMPACT_FONT_SCALE, Label } from '../Typography';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
    primary: { background: 'text', content: 'background' },
    secondary: { background: 'fill', content: 'text' },
    danger: { background: 'danger', content: 'background' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

export interface ButtonProps extends TouchableProps {
    title: string;
    icon?: LucideIcon;
    isIconFilled?: boolean;
    variant?: keyof typeof VARIANT_COLORS;
    isBusy?: boolean;
    /** Shares the width of a `Row` equally with its siblings. */
    fillsRow?: boolean;
}

const Container = styled(Touchable)<{ $background: ColorName; $fillsRow: boolean }>`
    flex-direction: row;
    align-items: center;
    justify-content: center;
    gap: 8px;
    min-height: 46px;
    padding: 8px ${({ $fillsRow }) => ($fillsRow ? 8 : 20)}px;
    border-radius: ${radii.control}px;
    background-color: ${({ theme, $background }) => theme.colors[$background]};
    ${({ $fillsRow }) => $fillsRow && 'flex: 1; align-self: stretch;'}
`;

const ButtonLabel = styled(Label)`
    flex-shrink: 1;
`;

export function Button({
    title,
    icon,
    isIconFilled,
    variant = 'secondary',
    isBusy = false,
    fillsRow = false,
    disabled,
    ...props
}: ButtonProps) {
    const { colors } = useTheme();
    const hasLargeText = useHasLargeText();
    const { background, content } = VARIANT_COLORS[variant];
    return (
        <Container
            {...props}
            $background={background}
            $fillsRow={fillsRow}
            aria-busy={isBusy}
            disabled={disabled || isBusy}
        >
            {isBusy && <ActivityIndicator size="small" color={colors[content]} />}
            {icon && !isBusy && !hasLargeText && (
                <Icon icon={icon} size={17} color={content} isFilled={isIconFilled} strokeWidth={2} />
            )}
            <ButtonLabel
                $color={content}
                $isCentered
                maxFontSizeMultiplier={fillsRow ? COMPACT_FONT_SCALE : undefined}
            >
                {title}
            </ButtonLabel>
        </Container>
    );
}

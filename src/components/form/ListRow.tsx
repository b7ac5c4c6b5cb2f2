import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { joinDetails } from '@/i18n/format';
import type { ColorName } from '@/theme';
import { Touchable, type TouchableProps } from '../buttons/Touchable';
import { Icon } from '../Icon';
import { Fill } from '../Layout';
import { useHasLargeText } from '../screen/useHasLargeText';
import { BodyText, Caption } from '../Typography';
import { SectionRow } from './Section';

export interface ListRowContentProps {
    title: string;
    icon?: LucideIcon;
    /** Replaces `icon`. */
    leading?: ReactNode;
    caption?: string;
    captionColor?: ColorName;
    /** The current value, shown at the end of the row. */
    value?: string;
    /** Colors the icon and the title. */
    color?: ColorName;
    accessory?: ReactNode;
}

const Texts = styled(Fill)`
    padding: 5px 0;
`;

const Value = styled(BodyText)`
    max-width: 42%;
    margin-right: -4px;
`;

export const CHEVRON_SIZE = 18;

export function Chevron() {
    return <Icon icon={ChevronRight} size={CHEVRON_SIZE} color="secondaryText" />;
}

/** A row of a `Section` that is not itself a control. */
export function ListRowContent({
    title,
    icon,
    leading,
    caption,
    captionColor,
    value,
    color,
    accessory,
}: ListRowContentProps) {
    const hasLargeText = useHasLargeText();
    return (
        <SectionRow>
            {leading}
            {icon && !hasLargeText && (
                <Icon icon={icon} size={21} color={color ?? 'secondaryText'} strokeWidth={1.6} />
            )}
            <Texts $gap={1}>
                <BodyText $color={color}>{title}</BodyText>
                {value !== undefined && hasLargeText && <BodyText $color="secondaryText">{value}</BodyText>}
                {caption !== undefined && <Caption $color={captionColor}>{caption}</Caption>}
            </Texts>
            {value !== undefined && !hasLargeText && (
                <Value $color="secondaryText" numberOfLines={1}>
                    {value}
                </Value>
            )}
            {accessory}
        </SectionRow>
    );
}

/** A row of a `Section` that is a button. The default `accessory` is a chevron. */
export function ListRow({
    title,
    icon,
    leading,
    caption,
    captionColor,
    value,
    color,
    accessory = <Chevron />,
    ...touchableProps
}: ListRowContentProps & TouchableProps) {
    return (
        <Touchable
            aria-label={title}
            aria-valuetext={joinDetails(value, caption) || undefined}
            {...touchableProps}
        >
            <ListRowContent {...{ title, icon, leading, caption, captionColor, value, color, accessory }} />
        </Touchable>
    );
}

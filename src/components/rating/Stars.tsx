import Star from 'lucide-react-native/icons/star';
import styled from 'styled-components/native';
import { MAX_STARS } from '@/domain/ratings/rating';
import { t } from '@/i18n';
import { getAdjustableProps } from '../accessibility/getAdjustableProps';
import { Icon, type IconProps } from '../Icon';
import { Row } from '../Layout';
import { RatingButton, type RatingSize } from './RatingButton';

interface StarInputProps {
    label: string;
    stars: number;
    size: RatingSize;
    /** Receives the position of the tapped star, from 1 to 5. */
    onTap: (tappedStars: number) => void;
    /** Receives the value that a screen reader's swipe asks for, from 0 to 5. */
    onAdjust: (stars: number) => void;
}

const STAR_POSITIONS = [1, 2, 3, 4, 5];
const ICON_SIZES: Record<RatingSize, number> = { large: 37, row: 17 };

const Group = styled(Row)<{ $size: RatingSize }>`
    align-self: stretch;
    flex-grow: ${({ $size }) => ($size === 'large' ? 2 : 0)};
`;

function getStarIconProps(isFilled: boolean, size: number): IconProps {
    return {
        icon: Star,
        size,
        isFilled,
        color: isFilled ? 'star' : 'outline',
        strokeWidth: size > 24 ? 1.1 : 1.5,
    };
}

/** Five tappable stars. Screen readers get them as one adjustable control. */
export function StarInput({ label, stars, size, onTap, onAdjust }: StarInputProps) {
    const accessibilityProps = getAdjustableProps({
        label,
        valueText: t('rating.value', { count: stars }),
        onAdjust: (step) => onAdjust(Math.min(MAX_STARS, Math.max(0, stars + step))),
    });

    return (
        <Group $size={size} {...accessibilityProps}>
            {STAR_POSITIONS.map((position) => (
                <RatingButton
                    key={position}
                    testID={`star-${position}`}
                    accessible={false}
                    importantForAccessibility="no"
                    size={size}
                    iconProps={getStarIconProps(position <= stars, ICON_SIZES[size])}
                    onTap={() => onTap(position)}
                />
            ))}
        </Group>
    );
}

/** Five stars that only show a value. */
export function StarDisplay({ stars, iconSize = 13 }: { stars: number; iconSize?: number }) {
    return (
        <Row $gap={2} accessible role="img" aria-label={t('rating.value', { count: stars })}>
            {STAR_POSITIONS.map((position) => (
                <Icon key={position} {...getStarIconProps(position <= stars, iconSize)} />
            ))}
        </Row>
    );
}

import Heart from 'lucide-react-native/icons/heart';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import { View } from 'react-native';
import type { RatingValues } from '@/domain/ratings/rating';
import { t } from '@/i18n';
import { joinDetails } from '@/i18n/format';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { StarDisplay } from './Stars';

interface RatingDisplayProps extends RatingValues {
    iconSize?: number;
    /** Tells screen reader users whose rating it is. */
    ownerName?: string;
}

/** Read-only stars with a heart or thumbs-down, whose space is kept so that rows of stars align. */
export function RatingDisplay({ stars, love, iconSize = 13, ownerName }: RatingDisplayProps) {
    const label = joinDetails(
        ownerName,
        t('rating.value', { count: stars }),
        love !== 'none' && t(`sharing.love.${love}`),
    );
    return (
        <View accessible role="img" aria-label={label}>
            <Row $gap={iconSize * 0.4} aria-hidden>
                <StarDisplay stars={stars} iconSize={iconSize} />
                <View style={{ width: iconSize }}>
                    {love === 'love' && <Icon icon={Heart} size={iconSize} color="love" isFilled />}
                    {love === 'dislike' && <Icon icon={ThumbsDown} size={iconSize} color="secondaryText" />}
                </View>
            </Row>
        </View>
    );
}

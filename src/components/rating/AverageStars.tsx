import Star from 'lucide-react-native/icons/star';
import { getAverageStars, type RatingSummary } from '@/domain/browse/ratingSummary';
import { t } from '@/i18n';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { COMPACT_FONT_SCALE, TimeCaption } from '../Typography';

function formatAverage(summary: RatingSummary | null): string | undefined {
    return (summary && getAverageStars(summary))?.toFixed(1);
}

/** Returns "4.6 average", or `undefined` if no track is rated. */
export function describeAverage(summary: RatingSummary | null): string | undefined {
    const average = formatAverage(summary);
    return average && t('browse.ratings.average', { average });
}

/** Renders nothing if no track is rated. */
export function AverageStars({ summary }: { summary: RatingSummary | null }) {
    const average = formatAverage(summary);
    return (
        average !== undefined && (
            <Row $gap={3}>
                <Icon icon={Star} size={12} color="star" isFilled />
                <TimeCaption maxFontSizeMultiplier={COMPACT_FONT_SCALE}>{average}</TimeCaption>
            </Row>
        )
    );
}

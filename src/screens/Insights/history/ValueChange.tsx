import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Heart from 'lucide-react-native/icons/heart';
import Star from 'lucide-react-native/icons/star';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import { Icon, type IconProps } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { TimeCaption } from '@/components/Typography';
import { getVisibleValue, type FieldValue, type HistoryChange } from '@/domain/history/historyChange';
import type { Love } from '@/domain/ratings/rating';
import { t } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import { selectIsSyncEnabled } from '@/store/settings/slice';

const ICON_SIZE = 16;

const LOVE_ICONS: Record<Love, IconProps> = {
    none: { icon: Heart, color: 'outline' },
    love: { icon: Heart, color: 'love', isFilled: true },
    dislike: { icon: ThumbsDown, isFilled: true },
};

function describeValue(value: FieldValue): string {
    return typeof value === 'number' ? t('rating.value', { count: value }) : t(`history.love.${value}`);
}

function Value({ value }: { value: FieldValue }) {
    if (typeof value !== 'number') {
        return <Icon {...LOVE_ICONS[value]} size={ICON_SIZE} />;
    }
    return (
        <Row $gap={3}>
            {value > 0 && <TimeCaption $color="text">{value}</TimeCaption>}
            <Icon icon={Star} size={ICON_SIZE} color={value > 0 ? 'star' : 'outline'} isFilled={value > 0} />
        </Row>
    );
}

/** The old value, an arrow, and the new value. */
export function ValueChange({ change }: { change: HistoryChange }) {
    const isSyncEnabled = useAppSelector(selectIsSyncEnabled);
    const previous = getVisibleValue(change.previous, isSyncEnabled);
    const current = getVisibleValue(change.current, isSyncEnabled);
    return (
        <Row
            $gap={6}
            accessible
            role="img"
            aria-label={t('history.transition', {
                previous: describeValue(previous),
                current: describeValue(current),
            })}
        >
            <Value value={previous} />
            <Icon icon={ArrowRight} size={13} color="outline" />
            <Value value={current} />
        </Row>
    );
}

import Check from 'lucide-react-native/icons/check';
import Zap from 'lucide-react-native/icons/zap';
import styled from 'styled-components/native';
import { TextButton } from '@/components/buttons/TextButton';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { describeAverage } from '@/components/rating/AverageStars';
import { Caption, COMPACT_FONT_SCALE, Label, Subtitle, Title } from '@/components/Typography';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { joinDetails } from '@/i18n/format';
import { useStartQuickRate } from '@/screens/QuickRate/useStartQuickRate';
import { MIN_TOUCH_SIZE, PAGE_MARGIN } from '@/theme';
import { useRatingSummary } from '../hooks/useRatingSummary';
import { PlayButtons } from './PlayButtons';

export interface CollectionHeaderProps {
    title: string;
    subtitle?: string;
    tracks: readonly Track[];
}

const Container = styled.View`
    padding: 0 ${PAGE_MARGIN}px;
`;

const Texts = styled(Column)`
    padding: 20px 0 14px;
`;

const QuickRateRow = styled(Row)`
    height: ${MIN_TOUCH_SIZE}px;
    margin-top: 4px;
    justify-content: center;
`;

function QuickRateOffer({ tracks, unratedCount }: { tracks: readonly Track[]; unratedCount: number }) {
    const startQuickRate = useStartQuickRate();
    const title = t('browse.ratings.quickRate', { count: unratedCount });
    if (unratedCount > 0) {
        return <TextButton icon={Zap} title={title} onPress={() => startQuickRate(tracks)} />;
    }
    return (
        <>
            <Icon icon={Check} size={18} color="secondaryText" />
            <Label $color="secondaryText" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {title}
            </Label>
        </>
    );
}

/** Its height does not depend on any rating, because a change would move the rows below it. */
export function CollectionHeader({ title, subtitle, tracks }: CollectionHeaderProps) {
    const summary = useRatingSummary(tracks);
    const trackCount = tracks.length;
    const countText =
        summary && trackCount > 0
            ? t('browse.ratings.ratedCount', { ratedCount: summary.ratedCount, trackCount })
            : t('common.trackCount', { count: trackCount });

    return (
        <Container>
            <Texts $gap={2}>
                <Title role="heading" numberOfLines={3}>
                    {title}
                </Title>
                {subtitle !== undefined && <Subtitle numberOfLines={3}>{subtitle}</Subtitle>}
                <Caption numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                    {joinDetails(countText, describeAverage(summary))}
                </Caption>
            </Texts>
            <PlayButtons tracks={tracks} sourceName={title} />
            <QuickRateRow $gap={6}>
                {summary && trackCount > 0 && (
                    <QuickRateOffer tracks={tracks} unratedCount={trackCount - summary.ratedCount} />
                )}
            </QuickRateRow>
        </Container>
    );
}

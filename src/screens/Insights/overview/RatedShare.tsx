import Zap from 'lucide-react-native/icons/zap';
import styled from 'styled-components/native';
import { Button } from '@/components/buttons/Button';
import { Card, Column, Row } from '@/components/Layout';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import { ProgressBar } from '@/components/status/ProgressBar';
import { Caption, ScreenTitle } from '@/components/Typography';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { useStartQuickRate } from '@/screens/QuickRate/useStartQuickRate';
import { TracksSheet } from './TracksSheet';

const Container = styled(Card)`
    gap: 14px;
    padding: 14px;
`;

export function RatedShare({ trackCount, unratedTracks }: { trackCount: number; unratedTracks: Track[] }) {
    const openSheet = useOpenSheet();
    const startQuickRate = useStartQuickRate();
    const ratedCount = trackCount - unratedTracks.length;
    const unratedTitle = t('history.insights.unrated');

    return (
        <Container>
            <Column>
                <ScreenTitle>
                    {t('history.insights.percentage', {
                        percentage: Math.floor((100 * ratedCount) / trackCount),
                    })}
                </ScreenTitle>
                <Caption>{t('history.insights.ratedShare', { ratedCount, count: trackCount })}</Caption>
            </Column>
            <ProgressBar fraction={ratedCount / trackCount} height={8} />
            {unratedTracks.length > 0 && (
                <Row $gap={8}>
                    <Button
                        fillsRow
                        variant="primary"
                        icon={Zap}
                        title={t('quickRate.title')}
                        onPress={() => startQuickRate(unratedTracks)}
                    />
                    <Button
                        fillsRow
                        title={unratedTitle}
                        onPress={() => openSheet(<TracksSheet title={unratedTitle} tracks={unratedTracks} />)}
                    />
                </Row>
            )}
        </Container>
    );
}

import styled from 'styled-components/native';
import { Column, Row } from '@/components/Layout';
import { ProgressBar } from '@/components/status/ProgressBar';
import { TimeCaption } from '@/components/Typography';
import { t } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import { selectQuickRatedCount } from '@/store/quickRate/selectors';

const Container = styled(Column)`
    padding: 0 12px;
`;

const Counts = styled(Row)`
    justify-content: space-between;
`;

export function SessionProgress() {
    const ratedCount = useAppSelector(selectQuickRatedCount);
    const trackCount = useAppSelector((state) => state.quickRate.trackCount);
    const currentIndex = useAppSelector((state) => state.queue.currentIndex);
    return (
        <Container $gap={6}>
            <Counts>
                <TimeCaption $color="text">{t('quickRate.ratedCount', { count: ratedCount })}</TimeCaption>
                <TimeCaption $color="text">
                    {t('quickRate.remainingCount', { count: trackCount - currentIndex })}
                </TimeCaption>
            </Counts>
            <ProgressBar fraction={currentIndex / trackCount} />
        </Container>
    );
}

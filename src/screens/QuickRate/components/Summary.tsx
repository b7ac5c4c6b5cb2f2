import styled from 'styled-components/native';
import { Button } from '@/components/buttons/Button';
import { StarArc } from '@/components/rating/StarArc';
import { StarDistribution } from '@/components/rating/StarDistribution';
import { useIsCompactScreen } from '@/components/screen/useIsCompactScreen';
import { EmptyState } from '@/components/status/EmptyState';
import { t } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import { selectQuickRatedCount } from '@/store/quickRate/selectors';

const Chart = styled.View`
    margin-bottom: 12px;
`;

export function Summary({ onDone, onContinue }: { onDone: () => void; onContinue?: () => void }) {
    const isCompact = useIsCompactScreen();
    const { steps, trackCount } = useAppSelector((state) => state.quickRate);
    const ratedCount = useAppSelector(selectQuickRatedCount);
    const remainingCount = trackCount - ratedCount;

    return (
        <EmptyState
            illustration={!isCompact && <StarArc />}
            title={t('quickRate.summary.title', { count: ratedCount })}
            message={
                remainingCount > 0
                    ? t('quickRate.summary.remaining', { count: remainingCount })
                    : t('quickRate.summary.allRated')
            }
        >
            {ratedCount > 0 && (
                <Chart>
                    <StarDistribution
                        getTrackCount={(stars) => steps.filter((step) => step.stars === stars).length}
                    />
                </Chart>
            )}
            <Button variant="primary" title={t('common.done')} onPress={onDone} />
            {onContinue && <Button title={t('quickRate.summary.continue')} onPress={onContinue} />}
        </EmptyState>
    );
}

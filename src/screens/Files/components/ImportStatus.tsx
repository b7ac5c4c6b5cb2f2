import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import styled from 'styled-components/native';
import { IconButton } from '@/components/buttons/IconButton';
import { Icon } from '@/components/Icon';
import { Card, Fill } from '@/components/Layout';
import { ProgressCard } from '@/components/status/ProgressCard';
import { Caption, Label } from '@/components/Typography';
import { t } from '@/i18n';
import { joinDetails } from '@/i18n/format';
import {
    IMPORT_OUTCOMES,
    importCancelled,
    importSummaryDismissed,
    selectIsImportCancelled,
    selectIsImporting,
} from '@/store/fileImport/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { PAGE_MARGIN } from '@/theme';

const Container = styled.View`
    margin: 8px ${PAGE_MARGIN}px;
`;

/** As tall as the progress card, so that no row moves when an import ends. */
const SummaryCard = styled(Card)`
    flex-direction: row;
    align-items: center;
    gap: 10px;
    min-height: 62px;
    padding: 8px 4px 8px 14px;
`;

function ImportProgress() {
    const dispatch = useAppDispatch();
    const { processedCount, totalCount } = useAppSelector((state) => state.fileImport);
    const isCancelled = useAppSelector(selectIsImportCancelled);
    const fraction = processedCount / totalCount;

    return isCancelled ? (
        <ProgressCard title={t('files.cancelling')} fraction={fraction} />
    ) : (
        <ProgressCard
            title={t('files.progress', { position: processedCount + 1, count: totalCount })}
            fraction={fraction}
            onCancel={() => dispatch(importCancelled())}
        />
    );
}

function ImportSummary() {
    const dispatch = useAppDispatch();
    const counts = useAppSelector((state) => state.fileImport.outcomeCounts);
    const hasAddedFiles = counts.imported + counts.attached > 0;
    const [title, ...details] = IMPORT_OUTCOMES.filter((outcome) => counts[outcome] > 0).map((outcome) =>
        t(`files.outcome.${outcome}`, { count: counts[outcome] }),
    );

    return (
        <SummaryCard>
            <Icon
                icon={hasAddedFiles ? CircleCheck : Info}
                color={hasAddedFiles ? 'accent' : 'secondaryText'}
            />
            <Fill $gap={2} accessible aria-live="polite">
                <Label>{title}</Label>
                {details.length > 0 && <Caption>{joinDetails(...details)}</Caption>}
            </Fill>
            <IconButton
                icon={X}
                size={18}
                color="secondaryText"
                label={t('files.dismissSummary')}
                onPress={() => dispatch(importSummaryDismissed())}
            />
        </SummaryCard>
    );
}

/** The progress of the running import, and afterwards its summary. */
export function ImportStatus() {
    const hasImport = useAppSelector((state) => state.fileImport.totalCount > 0);
    const isImporting = useAppSelector(selectIsImporting);
    return hasImport && <Container>{isImporting ? <ImportProgress /> : <ImportSummary />}</Container>;
}

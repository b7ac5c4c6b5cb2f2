import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { Button } from '@/components/buttons/Button';
import { RadioRow } from '@/components/form/RadioRow';
import { Section } from '@/components/form/Section';
import { Column } from '@/components/Layout';
import { BottomBar } from '@/components/screen/BottomBar';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { Banner } from '@/components/status/Banner';
import { ProgressBar } from '@/components/status/ProgressBar';
import { Subtitle, Title } from '@/components/Typography';
import type { ImportPlan } from '@/domain/ratingsFile/planImport';
import { t } from '@/i18n';
import { useAppDispatch } from '@/store/hooks';
import { ratingsImportDismissed } from '@/store/ratingsImport/slice';
import { applyRatingsImport, type ConflictResolution } from '@/store/ratingsImport/thunks';
import { ImportCounts } from './ImportCounts';

const RESOLUTIONS: ConflictResolution[] = ['keepExisting', 'overwrite'];

function NoChangesBanner({ hasMatches }: { hasMatches: boolean }) {
    return hasMatches ? (
        <Banner
            icon={CircleCheck}
            iconColor="accent"
            title={t('importExport.preview.noChanges.title')}
            message={t('importExport.preview.noChanges.message')}
        />
    ) : (
        <Banner
            title={t('importExport.preview.noMatches.title')}
            message={t('importExport.preview.noMatches.message')}
        />
    );
}

export function ImportPreview({ fileName, plan }: { fileName: string; plan: ImportPlan }) {
    const dispatch = useAppDispatch();
    const [resolution, setResolution] = useState<ConflictResolution>('keepExisting');
    const { matchedCount, additions, conflicts, unmatched } = plan;
    const ratedCount = matchedCount + unmatched.length;
    const hasChanges = additions.length + conflicts.length > 0;

    return (
        <>
            <ScrollContent>
                <Column $gap={6}>
                    <Title numberOfLines={2}>{fileName}</Title>
                    <Subtitle>
                        {t('importExport.preview.summary', { matchedCount, count: ratedCount })}
                    </Subtitle>
                    <ProgressBar fraction={matchedCount / ratedCount} />
                </Column>
                <ImportCounts plan={plan} />
                {!hasChanges && <NoChangesBanner hasMatches={matchedCount > 0} />}
                {conflicts.length > 0 && (
                    <Section title={t('importExport.preview.resolutionTitle')}>
                        {RESOLUTIONS.map((option) => (
                            <RadioRow
                                key={option}
                                title={t(`importExport.preview.${option}`)}
                                isSelected={option === resolution}
                                onPress={() => setResolution(option)}
                            />
                        ))}
                    </Section>
                )}
            </ScrollContent>
            <BottomBar>
                <Button
                    fillsRow
                    title={t(hasChanges ? 'common.cancel' : 'common.done')}
                    onPress={() => dispatch(ratingsImportDismissed())}
                />
                {hasChanges && (
                    <Button
                        fillsRow
                        variant="primary"
                        title={t('importExport.preview.confirm')}
                        onPress={() => dispatch(applyRatingsImport(plan, resolution))}
                    />
                )}
            </BottomBar>
        </>
    );
}

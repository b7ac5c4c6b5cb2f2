import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { CHEVRON_SIZE, ListRow, ListRowContent, type ListRowContentProps } from '@/components/form/ListRow';
import { Section } from '@/components/form/Section';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import type { ImportPlan } from '@/domain/ratingsFile/planImport';
import { t } from '@/i18n';
import { formatCount } from '@/i18n/format';
import { ConflictsSheet, UnmatchedSheet } from './ImportTrackSheets';

/** Aligns a count with those of the rows that have a chevron. */
const ChevronSpace = styled.View`
    width: ${CHEVRON_SIZE}px;
`;

/** Opens `sheet`, unless there is no track to list. */
function CountRow({
    count,
    sheet,
    ...rowProps
}: ListRowContentProps & { count: number; sheet?: ReactElement }) {
    const openSheet = useOpenSheet();
    return sheet && count > 0 ? (
        <ListRow {...rowProps} value={formatCount(count)} onPress={() => openSheet(sheet)} />
    ) : (
        <ListRowContent {...rowProps} value={formatCount(count)} accessory={<ChevronSpace />} />
    );
}

export function ImportCounts({
    plan: { matchedCount, additions, conflicts, unmatched },
}: {
    plan: ImportPlan;
}) {
    return (
        <Section>
            <CountRow
                icon={CircleCheck}
                title={t('importExport.preview.matched')}
                caption={t('importExport.preview.matchedCaption', {
                    newCount: additions.length,
                    sameCount: matchedCount - additions.length - conflicts.length,
                })}
                count={matchedCount - conflicts.length}
            />
            <CountRow
                icon={ArrowLeftRight}
                title={t('importExport.preview.conflicting')}
                caption={t('importExport.preview.conflictingCaption')}
                count={conflicts.length}
                sheet={<ConflictsSheet conflicts={conflicts} />}
            />
            <CountRow
                icon={CircleDashed}
                title={t('importExport.preview.unmatched')}
                caption={t('importExport.preview.unmatchedCaption')}
                count={unmatched.length}
                sheet={<UnmatchedSheet tracks={unmatched} />}
            />
        </Section>
    );
}

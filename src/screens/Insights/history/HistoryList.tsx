import { isSameDay } from 'date-fns/isSameDay';
import Clock from 'lucide-react-native/icons/clock';
import styled from 'styled-components/native';
import { SafeAreaList } from '@/components/lists/SafeAreaList';
import { EmptyState } from '@/components/status/EmptyState';
import { StrongCaption } from '@/components/Typography';
import type { HistoryEntry } from '@/domain/history/history';
import { t } from '@/i18n';
import { selectVisibleHistoryEntries } from '@/store/history/selectors';
import { useAppSelector } from '@/store/hooks';
import { PAGE_MARGIN } from '@/theme';
import { formatDay } from './describeEntry';
import { HistoryRow } from './HistoryRow';

const DayHeading = styled(StrongCaption)`
    padding: 14px ${PAGE_MARGIN}px 4px;
`;

export function HistoryList() {
    const entries = useAppSelector(selectVisibleHistoryEntries);

    function renderEntry({ item: entry, index }: { item: HistoryEntry; index: number }) {
        const newerEntry = entries[index - 1];
        const startsDay = !newerEntry || !isSameDay(newerEntry.changedAt, entry.changedAt);
        return (
            <>
                {startsDay && <DayHeading role="heading">{formatDay(entry.changedAt)}</DayHeading>}
                <HistoryRow entry={entry} />
            </>
        );
    }

    if (entries.length === 0) {
        return (
            <EmptyState icon={Clock} title={t('history.empty.title')} message={t('history.empty.message')} />
        );
    }
    return <SafeAreaList data={entries} keyExtractor={(entry) => entry.id} renderItem={renderEntry} />;
}

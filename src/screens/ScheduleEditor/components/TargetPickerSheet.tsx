import Music from 'lucide-react-native/icons/music';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useState } from 'react';
import styled from 'styled-components/native';
import { SearchField } from '@/components/form/SearchField';
import { SafeAreaList } from '@/components/lists/SafeAreaList';
import { ListSheet } from '@/components/sheets/ListSheet';
import { useCloseSheet } from '@/components/sheets/SheetProvider';
import { EmptyState } from '@/components/status/EmptyState';
import { LoadingState } from '@/components/status/LoadingState';
import { StrongCaption } from '@/components/Typography';
import type { ScheduleTarget } from '@/domain/schedules/scheduleTarget';
import { t } from '@/i18n';
import { selectIsMusicLoading } from '@/store/browseIndex/selectors';
import { useAppSelector } from '@/store/hooks';
import { PAGE_MARGIN } from '@/theme';
import { TargetOption, type TargetSelectionProps } from './TargetOption';
import { useTargetSearch } from './useTargetSearch';

const SectionHeading = styled(StrongCaption)`
    padding: 14px ${PAGE_MARGIN}px 2px;
`;

function NoTargets({ hasQuery }: { hasQuery: boolean }) {
    const isLoading = useAppSelector(selectIsMusicLoading);
    const reason = hasQuery ? 'noResults' : 'noMusic';
    return isLoading ? (
        <LoadingState message={t('schedules.picker.loading')} />
    ) : (
        <EmptyState
            icon={hasQuery ? Search : Music}
            title={t(`schedules.picker.${reason}.title`)}
            message={t(`schedules.picker.${reason}.message`)}
        />
    );
}

function TargetList({ query, ...selectionProps }: TargetSelectionProps & { query: string }) {
    const rows = useTargetSearch(query);
    if (rows.length === 0) {
        return <NoTargets hasQuery={query.trim() !== ''} />;
    }
    return (
        <SafeAreaList
            // New results start at the top.
            key={query}
            data={rows}
            getItemType={(row) => typeof row}
            renderItem={({ item }) =>
                typeof item === 'string' ? (
                    <SectionHeading role="heading">{item}</SectionHeading>
                ) : (
                    <TargetOption item={item} {...selectionProps} />
                )
            }
        />
    );
}

export function TargetPickerSheet({ selectedTarget, onSelect }: TargetSelectionProps) {
    const closeSheet = useCloseSheet();
    const [query, setQuery] = useState('');
    const deferredQuery = useDeferredValue(query);

    function handleSelect(target: ScheduleTarget) {
        closeSheet();
        onSelect(target);
    }

    return (
        <ListSheet title={t('schedules.picker.title')}>
            <SearchField placeholder={t('schedules.picker.search')} value={query} onChange={setQuery} />
            <TargetList query={deferredQuery} selectedTarget={selectedTarget} onSelect={handleSelect} />
        </ListSheet>
    );
}

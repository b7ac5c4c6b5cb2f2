import ListFilter from 'lucide-react-native/icons/list-filter';
import type { PropsWithChildren } from 'react';
import { Button } from '@/components/buttons/Button';
import { SearchField } from '@/components/form/SearchField';
import { EmptyState } from '@/components/status/EmptyState';
import { CorrectionNote, NoSearchResults } from '@/components/status/SearchFeedback';
import { t } from '@/i18n';
import { filtersCleared } from '@/store/browse/slice';
import { selectIndexedSongs } from '@/store/browseIndex/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { LibraryAccessBanner } from '../access/LibraryAccessBanner';
import type { TabResults } from '../hooks/useTabResults';
import { FilterChips } from './FilterChips';
import { NoMusic } from './NoMusic';
import { SortingState } from './SortingState';

interface TabContentProps {
    results: TabResults<unknown>;
    searchPlaceholder: string;
    hasRatingFilter?: boolean;
}

function NoMatches({ query, isFiltered }: { query: string; isFiltered: boolean }) {
    const dispatch = useAppDispatch();
    const clearButton = isFiltered && (
        <Button title={t('browse.filters.clear')} onPress={() => dispatch(filtersCleared())} />
    );
    if (query.trim() !== '') {
        return <NoSearchResults query={query}>{clearButton}</NoSearchResults>;
    }
    return (
        <EmptyState
            icon={ListFilter}
            title={t('browse.filters.noMatches')}
            message={t('browse.filters.noMatchesMessage')}
        >
            {clearButton}
        </EmptyState>
    );
}

/** The search field, the filters and the states of Songs, Albums and Artists. `children` is the list. */
export function TabContent({
    results,
    searchPlaceholder,
    hasRatingFilter = false,
    children,
}: PropsWithChildren<TabContentProps>) {
    const { items, correctedQuery, options, isSorting, query, appliedQuery, setQuery } = results;
    const hasSongs = useAppSelector(selectIndexedSongs).length > 0;
    const isFiltered = options.source !== 'both' || (hasRatingFilter && options.ratingFilter !== 'all');

    const emptyContent = isSorting ? (
        <SortingState />
    ) : (
        <NoMatches query={appliedQuery} isFiltered={isFiltered} />
    );

    if (!hasSongs) {
        return <NoMusic />;
    }
    return (
        <>
            <SearchField placeholder={searchPlaceholder} value={query} onChange={setQuery} />
            <FilterChips key={options.source} hasRatingFilter={hasRatingFilter} />
            <LibraryAccessBanner />
            <CorrectionNote correctedQuery={correctedQuery} />
            {items.length > 0 ? children : emptyContent}
        </>
    );
}

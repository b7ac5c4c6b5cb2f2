import { useDeferredValue, useMemo, useState } from 'react';
import { useAsyncSnapshot } from '@/components/hooks/useAsyncSnapshot';
import { useSnapshot } from '@/components/hooks/useSnapshot';
import type { IndexedList } from '@/domain/browse/browseIndex';
import type { ListOptions } from '@/domain/browse/listOptions';
import type { Searchable } from '@/domain/search/scanItems';
import { searchItems, type SearchResult } from '@/domain/search/search';
import { selectLookupState } from '@/store/browse/trackLookups';
import { selectBrowseIndex } from '@/store/browseIndex/selectors';
import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/types';

export interface TabResults<Item> extends SearchResult<Item> {
    /** The options by which `items` are filtered and sorted. */
    options: ListOptions;
    /** True while `items` is empty only because the list is not ready. */
    isSorting: boolean;
    query: string;
    /** The query that `items` answer. It follows `query` as soon as React has time. */
    appliedQuery: string;
    setQuery: (query: string) => void;
    /** Changes whenever the user asks for another list. */
    listKey: string;
    /** The ratings by which `items` are filtered and sorted. */
    appliedRatings: RootState['ratings'];
    applyCurrentRatings: () => void;
}

const EMPTY_LIST = { items: [], vocabulary: [] };

/**
 * Returns the searched, filtered and sorted items of a tab. It keeps the ratings of the moment when
 * the user asked for the list, so rating a row neither moves it nor re-renders the list.
 */
export function useTabResults<Item extends Searchable>(
    selectList: (state: RootState) => Promise<IndexedList<Item>>,
): TabResults<Item> {
    const [query, setQuery] = useState('');
    const appliedQuery = useDeferredValue(query);
    const options = useAppSelector((state) => state.browse);
    const index = useAppSelector(selectBrowseIndex);
    // The song count, not the index: writing a rating to the system library causes a rescan.
    const [lookupState, applyCurrentRatings] = useSnapshot(selectLookupState, [
        options,
        appliedQuery,
        index.songs.items.length,
    ]);
    const list = useAsyncSnapshot(
        async (state) => ({ ...(await selectList({ ...state, ...lookupState })), options, index }),
        [options, index, lookupState],
    );
    const { items, vocabulary } = list ?? EMPTY_LIST;
    const results = useMemo(
        () => searchItems(items, appliedQuery, vocabulary),
        [items, appliedQuery, vocabulary],
    );
    const appliedOptions = list?.options ?? options;
    return {
        ...results,
        options: appliedOptions,
        isSorting: items.length === 0 && list?.index !== index,
        query,
        appliedQuery,
        setQuery,
        listKey: JSON.stringify([appliedOptions, appliedQuery]),
        appliedRatings: lookupState.ratings,
        applyCurrentRatings,
    };
}

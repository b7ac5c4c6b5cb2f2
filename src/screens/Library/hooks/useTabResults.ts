import { useDeferredValue, useState } from 'react';
import type { ListOptions } from '@/domain/browse/listOptions';
import type { SearchResult } from '@/domain/search/search';
import { selectLookupState } from '@/store/browse/trackLookups';
import { selectBrowseIndex } from '@/store/browseIndex/selectors';
import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/types';
import { useSnapshot } from './useSnapshot';

export interface TabResults<Item> extends SearchResult<Item> {
    options: ListOptions;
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

/**
 * Returns the searched, filtered and sorted items of a tab. It holds on to the ratings of the moment when
 * the user asked for the list, so rating a row neither moves it nor re-renders the list.
 */
export function useTabResults<Item>(
    selectResults: (state: RootState, query: string) => SearchResult<Item>,
): TabResults<Item> {
    const [query, setQuery] = useState('');
    const appliedQuery = useDeferredValue(query);
    const options = useAppSelector((state) => state.browse);
    const index = useAppSelector(selectBrowseIndex);
    const listKey = JSON.stringify([options, appliedQuery]);
    // The song count, not the index: writing a rating to the system library causes a rescan.
    const [lookupState, applyCurrentRatings] = useSnapshot(selectLookupState, [
        listKey,
        index.songs.items.length,
    ]);
    const [results] = useSnapshot(
        (state) => selectResults({ ...state, ...lookupState }, appliedQuery),
        [listKey, index, lookupState],
    );
    return {
        ...results,
        options,
        query,
        appliedQuery,
        setQuery,
        listKey,
        appliedRatings: lookupState.ratings,
        applyCurrentRatings,
    };
}

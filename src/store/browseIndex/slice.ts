import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { BrowseIndex } from '@/domain/browse/browseIndex';

const EMPTY_LIST = { items: [], vocabulary: [] };

const initialState: BrowseIndex = {
    sourceTracks: [],
    songs: EMPTY_LIST,
    albums: { ...EMPTY_LIST, groupsById: new Map() },
    artists: { ...EMPTY_LIST, groupsById: new Map() },
    tracksByRatingKey: new Map(),
};

export const browseIndexBuilt = createAction<BrowseIndex>('browseIndex/browseIndexBuilt');

export function browseIndexReducer(state = initialState, action: UnknownAction): BrowseIndex {
    return browseIndexBuilt.match(action) ? action.payload : state;
}

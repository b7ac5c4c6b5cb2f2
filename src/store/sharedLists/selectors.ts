import { createSelector } from '@reduxjs/toolkit';
import type { PlaylistSummary } from '@/domain/playlists/playlistReference';
import type { SharedItem, SharedList } from '@/domain/sharing/share';
import { createTrackMatcher } from '@/domain/tracks/createTrackMatcher';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { createSingleEntrySelector } from '../createSingleEntrySelector';
import { selectAllTracks } from '../tracks/selectors';
import type { RootState } from '../types';
import type { SharedListHeader } from './slice';

const NO_ITEMS: SharedItem[] = [];

export function selectSharedListHeader(state: RootState, sharedListId: string): SharedListHeader | undefined {
    return state.sharedLists[sharedListId];
}

export function selectSharedListItems(state: RootState, sharedListId: string): SharedItem[] {
    return state.sharedListItems[sharedListId] ?? NO_ITEMS;
}

/** Returns every list with its items, as a backup holds them. The result is not memoized. */
export function selectSharedLists(state: RootState): SharedList[] {
    return Object.values(state.sharedLists).map((header) => ({
        ...header,
        items: selectSharedListItems(state, header.id),
    }));
}

/** Newest first. */
export const selectSharedListSummaries = createSingleEntrySelector(
    [(state: RootState) => state.sharedLists],
    (headers): PlaylistSummary[] =>
        Object.values(headers)
            .sort((left, right) => right.receivedAt - left.receivedAt)
            .map(({ id, label }) => ({ kind: 'shared', id, name: t('sharing.list.name', { label }) })),
);

export const selectTrackMatcher = createSingleEntrySelector([selectAllTracks], (tracks) =>
    createTrackMatcher(tracks),
);

const selectMatchedTracks = createSelector([selectSharedListItems, selectTrackMatcher], (items, matchTrack) =>
    items.flatMap((item) => matchTrack(item) ?? []),
);

/** Returns the items that this device has, or `null` if the list does not exist. */
export function selectSharedListTracks(state: RootState, sharedListId: string): Track[] | null {
    return selectSharedListHeader(state, sharedListId) ? selectMatchedTracks(state, sharedListId) : null;
}

import type { PlaylistSummary } from '@/domain/playlists/playlistReference';
import { listMatchedTracks, matchItems } from '@/domain/sharing/compareShare';
import type { SharedItem, SharedList } from '@/domain/sharing/share';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { createSingleEntrySelector } from '../createSingleEntrySelector';
import { selectTrackMatcher } from '../tracks/selectors';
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

/** Lists the items that this device has. Resolves with `null` if the list does not exist. */
export async function loadSharedListTracks(state: RootState, sharedListId: string): Promise<Track[] | null> {
    if (!selectSharedListHeader(state, sharedListId)) {
        return null;
    }
    const items = selectSharedListItems(state, sharedListId);
    return listMatchedTracks(await matchItems(items, await selectTrackMatcher(state)));
}

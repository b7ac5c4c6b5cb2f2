import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Rating } from '@/domain/ratings/rating';
import type { SyncProblem } from '@/domain/sync/SyncError';
import type { SyncLocation } from '@/domain/sync/syncLocation';
import { createSingleEntrySelector } from '../createSingleEntrySelector';
import { selectHasStarted, selectIsOnline } from '../lifecycle/slice';
import { selectIsSyncEnabled } from '../settings/slice';
import type { RootState } from '../types';

export type SyncStatus = 'off' | 'noLocation' | 'syncing' | 'waiting' | 'offline' | 'failed' | 'synced';

/** Memoized by shard, so that a tap scans only the shard that it changed. */
const listPendingInShard = weakMapMemoize((shard: Readonly<Record<string, Rating>>) =>
    Object.values(shard).filter(({ syncState }) => syncState === 'pending'),
);

/** The records are in shard order, so each file of a large push changes few storage rows on any device. */
export function selectPendingRatings(state: RootState): Rating[] {
    return Object.values(state.ratings).flatMap((shard) => listPendingInShard(shard));
}

export const selectPendingCount = createSingleEntrySelector(
    [(state: RootState) => state.ratings],
    (ratings) => Object.values(ratings).reduce((count, shard) => count + listPendingInShard(shard).length, 0),
);

/** Returns the location to sync with, or `null` while sync must not run. */
export function selectActiveLocation(state: RootState): SyncLocation | null {
    return selectHasStarted(state) && selectIsSyncEnabled(state) ? state.sync.location : null;
}

export function selectLastSyncedAt(state: RootState): number | null {
    return state.syncActivity.lastSuccessAt ?? state.sync.lastTransferAt;
}

/** While the device is offline, the user can do nothing about an earlier problem. */
export function selectSyncProblem(state: RootState): SyncProblem | null {
    return selectIsOnline(state) ? state.syncActivity.problem : null;
}

export function selectSyncStatus(state: RootState): SyncStatus {
    if (!selectIsSyncEnabled(state)) {
        return 'off';
    }
    if (!state.sync.location) {
        return 'noLocation';
    }
    if (state.syncActivity.progress) {
        return 'syncing';
    }
    if (selectPendingCount(state) > 0) {
        return 'waiting';
    }
    if (!selectIsOnline(state)) {
        return 'offline';
    }
    if (selectSyncProblem(state)) {
        return 'failed';
    }
    return state.sync.needsFullMerge || selectLastSyncedAt(state) === null ? 'syncing' : 'synced';
}

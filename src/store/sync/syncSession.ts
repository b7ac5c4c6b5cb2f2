import type { CursorChange } from '@/domain/sync/syncCursor';
import type { CloudStore } from '@/services/cloud/CloudStore';
import type { AppDispatch, RootState, StoreDependencies } from '../types';
import { cursorAdvanced } from './slice';

/** The connection between the store and one location. It ends when sync is turned off or the location changes. */
export interface SyncSession extends Pick<StoreDependencies, 'logger' | 'persistence'> {
    /** Throws once the session has ended, which stops work in progress before it changes any state. */
    dispatch: AppDispatch;
    getState(): RootState;
    openStore(): Promise<CloudStore>;
}

export function advanceCursor({ dispatch }: SyncSession, change: CursorChange): void {
    if (change.addedEntries.length > 0 || change.removedNames.length > 0) {
        dispatch(cursorAdvanced({ change, nowMs: Date.now() }));
    }
}

import { yieldToEventLoop } from '@/domain/async/processInChunks';
import type { SharedList } from '@/domain/sharing/share';
import { sharedListItemsChanged } from '../sharedListItems/slice';
import { flushStorage } from '../storage/thunks';
import type { AppThunk } from '../types';
import { selectSharedListHeader } from './selectors';
import { sharedListAdded, sharedListDeleted } from './slice';

/** A rating's write waits behind at most this many items. */
const ITEMS_PER_WRITE = 5000;

/** Stores a list unless one with its id exists. A long list is written in steps, and appears after the last. */
export function saveSharedList({ id, label, receivedAt, items }: SharedList): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const isSaved = () => selectSharedListHeader(getState(), id) !== undefined;
        for (let end = ITEMS_PER_WRITE; end < items.length && !isSaved(); end += ITEMS_PER_WRITE) {
            dispatch(sharedListItemsChanged({ sharedListId: id, items: items.slice(0, end) }));
            await dispatch(flushStorage());
            await yieldToEventLoop();
        }
        if (!isSaved()) {
            dispatch(sharedListItemsChanged({ sharedListId: id, items }));
            dispatch(sharedListAdded({ id, label, receivedAt }));
            await dispatch(flushStorage());
        }
    };
}

/** Deletes the items of any list whose `saveSharedList` was interrupted by the end of the process. */
export function deleteOrphanedItems(): AppThunk {
    return (dispatch, getState) => {
        for (const sharedListId of Object.keys(getState().sharedListItems)) {
            if (!selectSharedListHeader(getState(), sharedListId)) {
                dispatch(sharedListDeleted(sharedListId));
            }
        }
    };
}

import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { SharedItem } from '@/domain/sharing/share';
import { sharedListDeleted } from '../sharedLists/slice';

type ItemsByListId = Readonly<Record<string, SharedItem[]>>;

export const sharedListItemsChanged = createAction<{ sharedListId: string; items: SharedItem[] }>(
    'sharedListItems/sharedListItemsChanged',
);

/** A plain reducer: Immer would visit and freeze each of up to 100,000 items. */
export function sharedListItemsReducer(state: ItemsByListId = {}, action: UnknownAction): ItemsByListId {
    if (sharedListItemsChanged.match(action)) {
        return { ...state, [action.payload.sharedListId]: action.payload.items };
    }
    if (sharedListDeleted.match(action)) {
        const { [action.payload]: deletedItems, ...remainingLists } = state;
        return remainingLists;
    }
    return state;
}

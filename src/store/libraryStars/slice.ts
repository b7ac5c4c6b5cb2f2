import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { updateEntries, type ShardedMap } from '@/domain/collections/shardedMap';

export type StarsEntry = [ratingKey: string, stars: number];

export const libraryStarsRecorded = createAction<StarsEntry[]>('libraryStars/libraryStarsRecorded');

/** The rating that each track had in the system library when it was last read or written. */
export function libraryStarsReducer(
    state: ShardedMap<number> = {},
    action: UnknownAction,
): ShardedMap<number> {
    return libraryStarsRecorded.match(action) ? updateEntries(state, action.payload) : state;
}

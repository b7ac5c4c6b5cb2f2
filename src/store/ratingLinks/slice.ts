import { createAction, type UnknownAction } from '@reduxjs/toolkit';

/** For a local track's rating key, the keys under which other devices or imports rated the same recording. */
export type RatingLinks = ReadonlyMap<string, readonly string[]>;

export const ratingLinksDerived = createAction<RatingLinks>('ratingLinks/ratingLinksDerived');

export function ratingLinksReducer(state: RatingLinks = new Map(), action: UnknownAction): RatingLinks {
    return ratingLinksDerived.match(action) ? action.payload : state;
}

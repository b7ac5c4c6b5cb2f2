import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Track } from '@/domain/tracks/track';

/** For a local track's rating key, the keys under which other devices or imports rated the same recording. */
export type RatingLinks = ReadonlyMap<string, readonly string[]>;

export const ratingLinksDerived = createAction<RatingLinks>('ratingLinks/ratingLinksDerived');

/** Ends each derivation, also one that found no links. */
export const libraryTracksLinked = createAction<Track[]>('ratingLinks/libraryTracksLinked');

export function ratingLinksReducer(state: RatingLinks = new Map(), action: UnknownAction): RatingLinks {
    return ratingLinksDerived.match(action) ? action.payload : state;
}

/** The library that the links were last derived for. */
export function linkedLibraryTracksReducer(state: Track[] = [], action: UnknownAction): Track[] {
    return libraryTracksLinked.match(action) ? action.payload : state;
}

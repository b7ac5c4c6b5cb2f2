import type { UnknownAction } from '@reduxjs/toolkit';
import { getEntry, listValues } from '@/domain/collections/shardedMap';
import { deriveRatingLinks } from '@/domain/ratings/deriveRatingLinks';
import { selectLibraryTracks } from '../library/selectors';
import { matchStateChange } from '../matchStateChange';
import { ratingsChanged } from '../ratings/slice';
import { selectAllTracks } from '../tracks/selectors';
import type { RootState, StartListening } from '../types';
import { libraryTracksLinked, ratingLinksDerived } from './slice';

/** Joins the chunks of a merge, or the files of an import, into one derivation. */
const DEBOUNCE_MS = 50;

const haveTracksChanged = matchStateChange(selectLibraryTracks, (state) => state.importedTracks);

/** A tap on the phone writes the key of a local track, so it never needs a link. */
function addsForeignRecord(action: UnknownAction, previousState: RootState): boolean {
    return (
        ratingsChanged.match(action) &&
        action.payload.origin !== 'phone' &&
        action.payload.changes.some(({ rating }) => !getEntry(previousState.ratings, rating.trackId))
    );
}

export function addRatingLinkListeners(startListening: StartListening): void {
    startListening({
        predicate: (action, state, previousState) =>
            haveTracksChanged(action, state, previousState) || addsForeignRecord(action, previousState),
        effect: async (_action, { cancelActiveListeners, delay, dispatch, getState, pause }) => {
            cancelActiveListeners();
            await delay(DEBOUNCE_MS);
            const state = getState();
            const links = await pause(deriveRatingLinks(listValues(state.ratings), selectAllTracks(state)));
            if (links.size > 0 || state.ratingLinks.size > 0) {
                dispatch(ratingLinksDerived(links));
            }
            dispatch(libraryTracksLinked(selectLibraryTracks(state)));
        },
    });
}

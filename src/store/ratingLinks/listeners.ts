import type { UnknownAction } from '@reduxjs/toolkit';
import { createTaskQueue } from '@/domain/async/createTaskQueue';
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
    // Each derivation indexes the whole library, and a slow merge requests one for each of its chunks.
    const enqueueTask = createTaskQueue();

    startListening({
        predicate: (action, state, previousState) =>
            haveTracksChanged(action, state, previousState) || addsForeignRecord(action, previousState),
        effect: async (_action, { cancelActiveListeners, delay, dispatch, getState, throwIfCancelled }) => {
            cancelActiveListeners();
            await delay(DEBOUNCE_MS);
            await enqueueTask(async () => {
                throwIfCancelled();
                const state = getState();
                const links = await deriveRatingLinks(listValues(state.ratings), selectAllTracks(state));
                throwIfCancelled();
                if (links.size > 0 || state.ratingLinks.size > 0) {
                    dispatch(ratingLinksDerived(links));
                }
                dispatch(libraryTracksLinked(selectLibraryTracks(state)));
            });
        },
    });
}

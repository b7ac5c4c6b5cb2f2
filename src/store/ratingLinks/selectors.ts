import { selectIsLibrarySettled, selectLibraryTracks } from '../library/selectors';
import type { RootState } from '../types';

/** False between a library scan and the derivation of its links, when tracks may not show their ratings yet. */
export function selectAreRatingLinksCurrent(state: RootState): boolean {
    const libraryTracks = selectLibraryTracks(state);
    return libraryTracks.length === 0 || libraryTracks === state.linkedLibraryTracks;
}

/** True once the first scan has ended and its tracks show the ratings that are linked from other devices. */
export function selectIsLibraryComplete(state: RootState): boolean {
    return selectIsLibrarySettled(state) && selectAreRatingLinksCurrent(state);
}

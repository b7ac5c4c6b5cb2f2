import { selectLibraryTracks } from '../library/selectors';
import type { RootState } from '../types';

/** False between a library scan and the derivation of its links, when tracks may not show their ratings yet. */
export function selectAreRatingLinksCurrent(state: RootState): boolean {
    const libraryTracks = selectLibraryTracks(state);
    return libraryTracks.length === 0 || libraryTracks === state.linkedLibraryTracks;
}

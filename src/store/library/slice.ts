// SKELETON(library): scans once at launch; paging, failures, rescans and library ratings are missing.
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Track } from '@/domain/tracks/track';
import type { LibraryPlaylist } from '@/services/musicLibrary/MusicLibrary';

export type LibraryStatus = 'scanning' | 'undetermined' | 'denied' | 'failed' | 'ready';

interface LibraryState {
    status: LibraryStatus;
    tracks: Track[];
    tracksById: ReadonlyMap<string, Track>;
    playlists: LibraryPlaylist[];
}

const initialState: LibraryState = { status: 'scanning', tracks: [], tracksById: new Map(), playlists: [] };

export const libraryChanged = createAction<Partial<LibraryState>>('library/libraryChanged');

export function libraryReducer(state = initialState, action: UnknownAction): LibraryState {
    return libraryChanged.match(action) ? { ...state, ...action.payload } : state;
}

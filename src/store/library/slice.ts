import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Track } from '@/domain/tracks/track';
import type { LibraryPlaylist } from '@/services/musicLibrary/MusicLibrary';

/** `scanning` lasts only while there is nothing to show. `failed` keeps the tracks of the last good scan. */
export type LibraryStatus = 'scanning' | 'undetermined' | 'denied' | 'failed' | 'ready';

export interface LibraryContent {
    tracks: Track[];
    tracksById: ReadonlyMap<string, Track>;
    playlists: LibraryPlaylist[];
}

export interface ScanProgress {
    readCount: number;
    totalCount: number;
}

interface LibraryState extends LibraryContent {
    status: LibraryStatus;
    /** Set while the status is `scanning`, from the first page on. */
    progress: ScanProgress | null;
    hasRatings: boolean;
    canPlayCatalog: boolean;
}

export const EMPTY_LIBRARY: LibraryContent = { tracks: [], tracksById: new Map(), playlists: [] };

const initialState: LibraryState = {
    ...EMPTY_LIBRARY,
    status: 'scanning',
    progress: null,
    hasRatings: false,
    // Assumed until the subscription is known, so that a saved queue can resume at launch.
    canPlayCatalog: true,
};

export const libraryChanged = createAction<Partial<LibraryState>>('library/libraryChanged');
export const libraryScanRequested = createAction('library/libraryScanRequested');

/** The system reported that its library changed. */
export const libraryChangeReported = createAction('library/libraryChangeReported');

/** Android's library often lacks the duration of a MIDI file. The track's id and rating key stay. */
export const libraryTrackDurationMeasured = createAction<{ trackId: string; durationMs: number }>(
    'library/libraryTrackDurationMeasured',
);

function setTrackDuration(state: LibraryState, trackId: string, durationMs: number): LibraryState {
    const previousTrack = state.tracksById.get(trackId);
    if (!previousTrack) {
        return state;
    }
    const measuredTrack = { ...previousTrack, durationMs };
    return {
        ...state,
        tracks: state.tracks.map((track) => (track === previousTrack ? measuredTrack : track)),
        tracksById: new Map(state.tracksById).set(trackId, measuredTrack),
    };
}

/** Avoids Immer, which would visit every track. */
export function libraryReducer(state = initialState, action: UnknownAction): LibraryState {
    if (libraryTrackDurationMeasured.match(action)) {
        return setTrackDuration(state, action.payload.trackId, action.payload.durationMs);
    }
    return libraryChanged.match(action) ? { ...state, ...action.payload } : state;
}

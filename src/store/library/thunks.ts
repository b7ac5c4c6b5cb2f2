// SKELETON(library): keep these signatures.
import { createTrack } from '@/domain/tracks/track';
import type { AppThunk } from '../types';
import { libraryChanged } from './slice';

export function scanLibrary(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { musicLibrary }) => {
        const access = await musicLibrary.getAccess();
        if (access !== 'granted') {
            dispatch(libraryChanged({ status: access }));
            return;
        }
        const tracks = (await musicLibrary.readTracks()).map(createTrack);
        const playlists = await musicLibrary.readPlaylists();
        dispatch(
            libraryChanged({
                status: 'ready',
                tracks,
                playlists,
                tracksById: new Map(tracks.map((track) => [track.id, track])),
            }),
        );
    };
}

export function requestLibraryAccess(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { musicLibrary }) => {
        await musicLibrary.requestAccess();
        await dispatch(scanLibrary());
    };
}

export function openLibrarySettings(): AppThunk<Promise<void>> {
    return (_dispatch, _getState, { musicLibrary }) => musicLibrary.openSettings();
}

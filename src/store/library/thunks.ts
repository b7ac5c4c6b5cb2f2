import type { AppThunk } from '../types';
import { readLibrary, type LibraryScan } from './readLibrary';
import { selectIsLibrarySettled } from './selectors';
import { EMPTY_LIBRARY, libraryChanged, libraryScanRequested } from './slice';

/** Shows progress only if there are no tracks to show: a rescan is silent. */
function readWithProgress(): AppThunk<Promise<LibraryScan>> {
    return (dispatch, getState, { musicLibrary }) => {
        const { library } = getState();
        if (library.status !== 'ready' && library.tracks.length === 0) {
            dispatch(libraryChanged({ status: 'scanning' }));
        }
        return readLibrary(musicLibrary, library, (progress) => {
            if (!selectIsLibrarySettled(getState())) {
                dispatch(libraryChanged({ progress }));
            }
        });
    };
}

/** Keeps the last known value if the check fails, as it does offline. */
export function checkCatalogSubscription(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { musicLibrary, logger }) => {
        try {
            const canPlayCatalog = await musicLibrary.canPlayCatalog();
            if (canPlayCatalog !== getState().library.canPlayCatalog) {
                dispatch(libraryChanged({ canPlayCatalog }));
            }
        } catch (error) {
            logger.warn('Checking the catalog subscription failed', error);
        }
    };
}

/**
 * Replaces the library's tracks and playlists, and resolves with `null` if they cannot be read. Scans must
 * not overlap, so dispatch `libraryScanRequested` to start one.
 */
export function scanLibrary(): AppThunk<Promise<LibraryScan | null>> {
    return async (dispatch, _getState, { musicLibrary, logger }) => {
        try {
            const access = await musicLibrary.getAccess();
            if (access !== 'granted') {
                dispatch(libraryChanged({ ...EMPTY_LIBRARY, status: access }));
                return null;
            }
            dispatch(checkCatalogSubscription());
            const scan = await dispatch(readWithProgress());
            dispatch(libraryChanged({ ...scan.content, status: 'ready', progress: null }));
            return scan;
        } catch (error) {
            logger.warn('Scanning the music library failed', error);
            dispatch(libraryChanged({ status: 'failed', progress: null }));
            return null;
        }
    };
}

export function requestLibraryAccess(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { musicLibrary, logger }) => {
        await musicLibrary
            .requestAccess()
            .catch((error) => logger.warn('Requesting library access failed', error));
        dispatch(libraryScanRequested());
    };
}

export function openLibrarySettings(): AppThunk<Promise<void>> {
    return (_dispatch, _getState, { musicLibrary, logger }) =>
        musicLibrary
            .openSettings()
            .catch((error) => logger.warn('Opening the system settings failed', error));
}

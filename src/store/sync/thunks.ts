import { getSyncProblem, type SyncProblem } from '@/domain/sync/SyncError';
import { getLocationId, type SyncLocation, type WebDavLocation } from '@/domain/sync/syncLocation';
import { settingsChanged } from '../settings/slice';
import { flushStorage } from '../storage/thunks';
import type { AppThunk } from '../types';
import { locationChanged, selectSyncLocation } from './slice';

function releaseUnusedLocation(location: SyncLocation): AppThunk<Promise<void>> {
    return async (_dispatch, getState, { cloud, logger }) => {
        const currentLocation = selectSyncLocation(getState());
        if (!currentLocation || getLocationId(currentLocation) !== getLocationId(location)) {
            await cloud
                .releaseLocation(location)
                .catch((error) => logger.warn('Releasing a sync location failed', error));
        }
    };
}

/** Starts syncing with `location`, or disconnects if it is `null`. Either way every local rating stays. */
export function changeSyncLocation(location: SyncLocation | null): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const previousLocation = selectSyncLocation(getState());
        dispatch(locationChanged(location));
        dispatch(settingsChanged({ syncEnabled: location !== null }));
        await dispatch(flushStorage());
        if (previousLocation) {
            await dispatch(releaseUnusedLocation(previousLocation));
        }
    };
}

/** Lets the user pick a directory and syncs with it. Resolves with the problem if it cannot be used. */
export function connectDirectory(): AppThunk<Promise<SyncProblem | null>> {
    return async (dispatch, getState, { cloud, logger }) => {
        try {
            const location = await cloud.pickDirectory();
            if (!location) {
                return null;
            }
            const cloudStore = await cloud.openStore(location, getState().settings.deviceId);
            const status = await cloudStore.getStatus();
            if (status !== 'available') {
                await dispatch(releaseUnusedLocation(location));
                return status;
            }
            await dispatch(changeSyncLocation(location));
            return null;
        } catch (error) {
            logger.warn('Picking a sync directory failed', error);
            return getSyncProblem(error);
        }
    };
}

/**
 * Tests the server and syncs with it, unless `signal` aborts first. Resolves with the problem if the server
 * cannot be used. `password` goes to the cloud service only, never into an action.
 */
export function connectWebDav(
    location: WebDavLocation,
    password: string,
    signal?: AbortSignal,
): AppThunk<Promise<SyncProblem | null>> {
    return async (dispatch, _getState, { cloud, logger }) => {
        try {
            await cloud.connectWebDav(location, password);
        } catch (error) {
            logger.warn('The WebDAV connection test failed', error);
            return getSyncProblem(error);
        }
        await dispatch(signal?.aborted ? releaseUnusedLocation(location) : changeSyncLocation(location));
        return null;
    };
}

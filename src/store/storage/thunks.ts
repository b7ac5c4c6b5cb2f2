import { createId } from '@/domain/ids/createId';
import { NewerStorageVersionError } from '../persistence/migrations';
import { settingsChanged } from '../settings/slice';
import type { AppThunk } from '../types';
import { storageOpened, storageOpenFailed, storageOpening } from './slice';

/** Loads the stored state. After a failure, the retry screen dispatches it again. */
export function openStorage(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { persistence, logger }) => {
        const { status } = getState().storage;
        if (status === 'opening' || status === 'open') {
            return;
        }
        dispatch(storageOpening());
        try {
            const condition = await persistence.rehydrate();
            if (getState().settings.deviceId === '') {
                dispatch(settingsChanged({ deviceId: createId() }));
            }
            dispatch(storageOpened(condition));
        } catch (error) {
            logger.warn('Opening storage failed', error);
            dispatch(
                storageOpenFailed(error instanceof NewerStorageVersionError ? 'newerVersion' : 'unreadable'),
            );
        }
    };
}

/** Writes the state now, and resolves with whether it is stored. A failure is shown and retried. */
export function flushStorage(): AppThunk<Promise<boolean>> {
    return (_dispatch, _getState, { persistence }) =>
        persistence.flush().then(
            () => true,
            () => false,
        );
}

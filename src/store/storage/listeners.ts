import { isAnyOf } from '@reduxjs/toolkit';
import { appBackgrounded, appLaunched } from '../lifecycle/actions';
import { ratingsChanged } from '../ratings/slice';
import type { StartListening } from '../types';
import { writeErrorChanged } from './slice';
import { flushStorage } from './thunks';

export function addStorageListeners(startListening: StartListening): void {
    startListening({
        actionCreator: appLaunched,
        effect: (_action, { dispatch, getState, extra: { persistence, logger } }) => {
            persistence.subscribeToWrites((error) => {
                const hasWriteError = error !== null;
                if (hasWriteError === getState().storage.hasWriteError) {
                    return;
                }
                if (hasWriteError) {
                    logger.warn('Writing to storage failed', error);
                }
                dispatch(writeErrorChanged(hasWriteError));
            });
        },
    });

    startListening({
        matcher: isAnyOf(ratingsChanged, appBackgrounded),
        effect: (_action, { dispatch }) => {
            dispatch(flushStorage());
        },
    });
}

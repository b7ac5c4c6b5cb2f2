import { pickFiles } from '../externalFiles/thunks';
import type { AppThunk } from '../types';
import { filesQueued } from './slice';

/** Opens the system picker, and starts importing what the user picks. */
export function pickFilesToImport(): AppThunk<Promise<void>> {
    return async (dispatch) => {
        const files = await dispatch(pickFiles({ allowsMultiple: true }));
        if (files.length > 0) {
            dispatch(filesQueued(files));
        }
    };
}

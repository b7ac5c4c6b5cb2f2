import { addListener } from '@reduxjs/toolkit';
import { selectIsLibraryComplete } from '../ratingLinks/selectors';
import type { AppDispatch, AppThunk, RootState } from '../types';

const addAppListener = addListener.withTypes<RootState, AppDispatch>();

/** Resolves once the first scan has ended and its tracks show their ratings. */
export function waitForLibrary(): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        if (selectIsLibraryComplete(getState())) {
            return;
        }
        await new Promise<void>((resolve) => {
            dispatch(
                addAppListener({
                    predicate: (_action, state) => selectIsLibraryComplete(state),
                    effect: (_action, listener) => {
                        listener.unsubscribe();
                        resolve();
                    },
                }),
            );
        });
    };
}

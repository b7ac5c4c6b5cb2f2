import { addListener } from '@reduxjs/toolkit';
import { selectAreRatingLinksCurrent } from '../ratingLinks/selectors';
import type { AppDispatch, AppThunk, RootState } from '../types';
import { selectIsLibrarySettled } from './selectors';

const addAppListener = addListener.withTypes<RootState, AppDispatch>();

function selectIsLibraryComplete(state: RootState): boolean {
    return selectIsLibrarySettled(state) && selectAreRatingLinksCurrent(state);
}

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

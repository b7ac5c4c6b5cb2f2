import type { UnknownAction } from '@reduxjs/toolkit';
import type { RootState } from './types';

/** Returns a listener predicate that is true when the result of any of `selectors` changed. */
export function matchStateChange(...selectors: ((state: RootState) => unknown)[]) {
    return (_action: UnknownAction, state: RootState, previousState: RootState): boolean =>
        selectors.some((select) => select(previousState) !== select(state));
}

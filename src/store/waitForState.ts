import type { ListenerEffectAPI } from '@reduxjs/toolkit';
import type { AppDispatch, RootState } from './types';

type Listener = Pick<ListenerEffectAPI<RootState, AppDispatch>, 'getState' | 'condition'>;

/** Resolves once `isReady` holds. Unlike `condition`, it also tests the current state. */
export async function waitForState(
    listener: Listener,
    isReady: (state: RootState) => boolean,
): Promise<void> {
    if (!isReady(listener.getState())) {
        await listener.condition((_action, state) => isReady(state));
    }
}

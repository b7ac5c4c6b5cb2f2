import { storageOpened } from '../storage/slice';
import type { StartListening } from '../types';
import { restoreSuspendedQueue } from './thunks';

export function addSuspendedQueueListeners(startListening: StartListening): void {
    startListening({
        actionCreator: storageOpened,
        effect: (_action, { dispatch }) => dispatch(restoreSuspendedQueue({ mayResume: false })),
    });
}

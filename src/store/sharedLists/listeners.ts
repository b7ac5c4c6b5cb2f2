import { appStarted } from '../lifecycle/actions';
import type { StartListening } from '../types';
import { deleteOrphanedItems } from './thunks';

export function addSharedListListeners(startListening: StartListening): void {
    startListening({
        actionCreator: appStarted,
        effect: (_action, { dispatch }) => dispatch(deleteOrphanedItems()),
    });
}

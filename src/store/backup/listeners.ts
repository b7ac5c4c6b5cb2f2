import { createTaskQueue } from '@/domain/async/createTaskQueue';
import { selectLibraryTracks } from '../library/selectors';
import { appBackgrounded } from '../lifecycle/actions';
import { matchStateChange } from '../matchStateChange';
import { backupInvalidated } from '../recovery/slice';
import type { StartListening } from '../types';
import { relinkTracks } from './relinkTracks';
import { hasBackupContentChanged } from './selectors';
import { updateAutomaticBackup } from './thunks';

const haveLibraryTracksChanged = matchStateChange(selectLibraryTracks);

export function addBackupListeners(startListening: StartListening): void {
    const enqueueTask = createTaskQueue();

    startListening({
        predicate: (_action, state, previousState) =>
            previousState.storage.status === 'open' &&
            !state.recovery.isBackupStale &&
            hasBackupContentChanged(state, previousState),
        effect: (_action, { dispatch }) => {
            dispatch(backupInvalidated());
        },
    });

    startListening({
        actionCreator: appBackgrounded,
        effect: (_action, { dispatch }) => enqueueTask(() => dispatch(updateAutomaticBackup())),
    });

    startListening({
        predicate: (action, state, previousState) =>
            state.recovery.unresolvedReferences.length > 0 &&
            haveLibraryTracksChanged(action, state, previousState),
        effect: (_action, { dispatch }) => dispatch(relinkTracks()),
    });
}

import { createTaskQueue } from '@/domain/async/createTaskQueue';
import { hasExtension } from '@/domain/files/fileNames';
import { SHARE_FILE_EXTENSION } from '@/domain/sharing/payloadFormat';
import { importedTrackDeleted } from '../importedTracks/slice';
import { appStarted, externalFileOpened } from '../lifecycle/actions';
import { selectHasStarted } from '../lifecycle/slice';
import type { StartListening } from '../types';
import { waitForState } from '../waitForState';
import { importBatch } from './importBatch';
import { deleteUnusedFiles, reconcileImportedFiles } from './reconcileImportedFiles';
import { filesQueued, filesReconciled, shouldShowFilesChanged } from './slice';

/** Joins several deletions into one cleanup. */
const CLEANUP_DEBOUNCE_MS = 100;

export function addFileImportListeners(startListening: StartListening): void {
    // One task runs at a time, so that a cleanup never sees the files of an unfinished import.
    const enqueueTask = createTaskQueue();

    startListening({
        actionCreator: appStarted,
        effect: async (_action, { dispatch }) => {
            await enqueueTask(() => dispatch(reconcileImportedFiles()));
            dispatch(filesReconciled());
        },
    });

    startListening({
        actionCreator: filesQueued,
        effect: async ({ payload: files }, listener) => {
            await waitForState(listener, selectHasStarted);
            await enqueueTask(() => listener.dispatch(importBatch(files)));
        },
    });

    startListening({
        actionCreator: importedTrackDeleted,
        effect: async (_action, { cancelActiveListeners, delay, dispatch }) => {
            cancelActiveListeners();
            await delay(CLEANUP_DEBOUNCE_MS);
            await enqueueTask(() => dispatch(deleteUnusedFiles()));
        },
    });

    startListening({
        actionCreator: externalFileOpened,
        effect: ({ payload: file }, { dispatch }) => {
            // A .starling file holds shared ratings, which Import Share opens.
            if (!hasExtension(file.name, SHARE_FILE_EXTENSION)) {
                dispatch(shouldShowFilesChanged(true));
                dispatch(filesQueued([file]));
            }
        },
    });
}

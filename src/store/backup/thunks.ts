import { t } from '@/i18n';
import { selectIsScanIncomplete } from '../library/selectors';
import { noticeShown } from '../notice/slice';
import { backupWritten, recoveryEnded } from '../recovery/slice';
import { flushStorage } from '../storage/thunks';
import type { AppThunk } from '../types';
import { addAutomaticBackup, readAutomaticBackup } from './automaticBackups';
import { restoreBackup } from './restoreBackup';
import { hasBackupContentChanged, selectBackup } from './selectors';

/**
 * Restores the automatic backup if storage was empty or had a corrupt row. After a rejection or a kill, the
 * recovery is still pending: storage writes states in order, so its end is never stored before its data.
 */
export function recoverFromBackup(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { fileSystem, logger }) => {
        if (!getState().recovery.isPending) {
            return;
        }
        const backup = await readAutomaticBackup(fileSystem, logger);
        if (backup) {
            await dispatch(restoreBackup(backup));
            dispatch(noticeShown(t('importExport.automatic.recovered')));
        }
        dispatch(recoveryEnded());
    };
}

/** Writes an automatic backup if anything has changed since the last one. */
export function updateAutomaticBackup(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { fileSystem }) => {
        const state = getState();
        if (state.recovery.isPending || !state.recovery.isBackupStale) {
            return;
        }
        const createdAt = Date.now();
        await addAutomaticBackup(fileSystem, selectBackup(state, createdAt));
        // A backup from before a successful scan lacks its track references.
        const isStale = hasBackupContentChanged(getState(), state) || selectIsScanIncomplete(state);
        dispatch(backupWritten({ createdAt, isStale }));
        await dispatch(flushStorage());
    };
}

import { assertBackupSize, BACKUP_EXTENSION, type Backup } from '@/domain/backup/backup';
import { encodeBackup } from '@/domain/backup/encodeBackup';
import { readBackup } from '@/domain/backup/readBackup';
import type { ProgressOptions } from '@/domain/files/fileChunks';
import { t } from '@/i18n';
import { exportFile } from '../externalFiles/exportFile';
import { pickFiles, readExternalFile } from '../externalFiles/thunks';
import type { AppThunk } from '../types';
import { selectBackup } from './selectors';

/** Opens the share sheet with a backup. */
export function exportBackup(options?: ProgressOptions): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const chunks = encodeBackup(selectBackup(getState(), Date.now()));
        const file = {
            baseName: t('importExport.backup.fileName'),
            extension: BACKUP_EXTENSION,
            mimeType: 'application/octet-stream',
            chunks,
        };
        await dispatch(exportFile(file, options));
    };
}

/** Reads the backup that the user picks, without restoring it. Resolves with `null` if none is picked. */
export function pickBackup(options?: ProgressOptions): AppThunk<Promise<Backup | null>> {
    return async (dispatch) => {
        const [file] = await dispatch(pickFiles());
        if (!file) {
            return null;
        }
        return dispatch(readExternalFile(file, assertBackupSize, (copy) => readBackup(copy, options)));
    };
}

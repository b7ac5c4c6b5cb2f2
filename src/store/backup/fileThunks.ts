import { format } from 'date-fns/format';
import { assertBackupSize, BACKUP_EXTENSION, type Backup } from '@/domain/backup/backup';
import { encodeBackup } from '@/domain/backup/encodeBackup';
import { readBackup } from '@/domain/backup/readBackup';
import type { FileChunk, ProgressOptions } from '@/domain/files/fileChunks';
import { encodeRatingsCsv } from '@/domain/ratingsFile/encodeRatingsCsv';
import { t } from '@/i18n';
import { TEMPORARY_DIRECTORY } from '@/services/fileSystem/FileSystem';
import { withTemporaryPath } from '@/services/fileSystem/temporaryFiles';
import type { SharedFile } from '@/services/shareSheet/ShareSheet';
import { pickFiles, readExternalFile } from '../externalFiles/thunks';
import type { AppThunk } from '../types';
import { selectBackup, selectExportedRatings } from './selectors';
import { writeChunks } from './writeChunks';

function createDatedPath(baseName: string, extension: string): string {
    return `${TEMPORARY_DIRECTORY}/${baseName} ${format(Date.now(), 'yyyy-MM-dd')}.${extension}`;
}

function shareChunks(
    file: SharedFile,
    chunks: Iterable<FileChunk>,
    options?: ProgressOptions,
): AppThunk<Promise<void>> {
    return async (_dispatch, _getState, { fileSystem, shareSheet }) => {
        // `file.path` is not unique, and a cancelled export may still be writing.
        await withTemporaryPath(fileSystem, async (temporaryPath) => {
            await writeChunks(fileSystem, temporaryPath, chunks, options);
            await fileSystem.moveFile(temporaryPath, file.path);
        });
        try {
            await shareSheet.shareContent({ files: [file] });
        } finally {
            await fileSystem.deleteFile(file.path);
        }
    };
}

/** Opens the share sheet with every rating as CSV. */
export function exportRatings(options?: ProgressOptions): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const path = createDatedPath(t('importExport.export.fileName'), 'csv');
        const chunks = encodeRatingsCsv(selectExportedRatings(getState()));
        await dispatch(shareChunks({ path, mimeType: 'text/csv' }, chunks, options));
    };
}

/** Opens the share sheet with a backup. */
export function exportBackup(options?: ProgressOptions): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const path = createDatedPath(t('importExport.backup.fileName'), BACKUP_EXTENSION);
        const chunks = encodeBackup(selectBackup(getState(), Date.now()));
        await dispatch(shareChunks({ path, mimeType: 'application/octet-stream' }, chunks, options));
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

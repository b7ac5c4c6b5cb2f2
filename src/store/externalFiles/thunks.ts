import type { ReadableFile } from '@/domain/files/readableFile';
import { t } from '@/i18n';
import type { ExternalFile } from '@/services/fileSystem/FileSystem';
import { withTemporaryPath } from '@/services/fileSystem/temporaryFiles';
import { noticeShown } from '../notice/slice';
import type { AppThunk } from '../types';

/** Opens the system picker. Resolves with no files if the user cancels, or after a notice if it fails. */
export function pickFiles({ allowsMultiple = false } = {}): AppThunk<Promise<ExternalFile[]>> {
    return async (dispatch, _getState, { documentPicker, logger }) => {
        try {
            return await documentPicker.pickFiles({ allowsMultiple });
        } catch (error) {
            logger.warn('The document picker failed', error);
            dispatch(noticeShown(t('files.pickerFailed')));
            return [];
        }
    };
}

/** It never rejects, so that a failed cleanup cannot hide the result of an import. */
export function releaseExternalFile(file: ExternalFile): AppThunk<Promise<void>> {
    return (_dispatch, _getState, { fileSystem, logger }) =>
        fileSystem
            .releaseExternalFile(file)
            .catch((error) => logger.warn('Releasing an external file failed', error));
}

/**
 * Calls `readCopy` with a temporary copy of `file`, then releases `file`. `assertSize` can refuse it before
 * the copy is made. `readCopy` must check the size too, because `file.size` may be unknown.
 */
export function readExternalFile<Result>(
    file: ExternalFile,
    assertSize: (size: number) => void,
    readCopy: (copy: ReadableFile) => Promise<Result>,
): AppThunk<Promise<Result>> {
    return async (dispatch, _getState, { fileSystem }) => {
        try {
            assertSize(file.size ?? 0);
            return await withTemporaryPath(fileSystem, async (path) => {
                await fileSystem.copyExternalFile(file, path);
                return readCopy({ ...(await fileSystem.openFile(path)), name: file.name });
            });
        } finally {
            await dispatch(releaseExternalFile(file));
        }
    };
}

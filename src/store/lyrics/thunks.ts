import { assertLrcFileSize, getImportRefusal } from '@/domain/files/importRefusal';
import { readLrcText } from '@/domain/lyrics/readLrcText';
import { t } from '@/i18n';
import type { ExternalFile } from '@/services/fileSystem/FileSystem';
import { readExternalFile } from '@/services/fileSystem/temporaryFiles';
import { noticeShown } from '../notice/slice';
import { flushStorage } from '../storage/thunks';
import type { AppThunk } from '../types';
import { lyricsAttached } from './slice';

/** Resolves with the text of `file`. Rejects with `ImportRefusedError` if it holds no readable lyrics. */
export function readExternalLrcFile(file: ExternalFile): AppThunk<Promise<string>> {
    return async (_dispatch, _getState, { fileSystem }) => {
        assertLrcFileSize(file.size ?? 0);
        return readExternalFile(fileSystem, file, readLrcText);
    };
}

/** Opens the system picker, and attaches the picked file to the track `trackId`, whatever its name. */
export function pickLrcFile(trackId: string): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { documentPicker, logger }) => {
        try {
            const [file] = await documentPicker.pickFiles({ allowsMultiple: false });
            if (file) {
                const text = await dispatch(readExternalLrcFile(file));
                dispatch(lyricsAttached([{ trackId, text }]));
                await dispatch(flushStorage());
            }
        } catch (error) {
            logger.warn(`Attaching an .lrc file to track ${trackId} failed`, error);
            dispatch(noticeShown(t(`files.refusal.${getImportRefusal(error)}`)));
        }
    };
}

import { assertLrcFileSize, getImportRefusal } from '@/domain/files/importRefusal';
import { readLrcText } from '@/domain/lyrics/readLrcText';
import { t } from '@/i18n';
import type { ExternalFile } from '@/services/fileSystem/FileSystem';
import { pickFiles, readExternalFile } from '../externalFiles/thunks';
import { noticeShown } from '../notice/slice';
import { flushStorage } from '../storage/thunks';
import type { AppThunk } from '../types';
import { lyricsAttached } from './slice';

/** Resolves with the text of `file`. Rejects with `ImportRefusedError` if it holds no readable lyrics. */
export function readExternalLrcFile(file: ExternalFile): AppThunk<Promise<string>> {
    return readExternalFile(file, assertLrcFileSize, readLrcText);
}

/** Opens the system picker, and attaches the picked file to the track `trackId`, whatever its name. */
export function pickLrcFile(trackId: string): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { logger }) => {
        const [file] = await dispatch(pickFiles());
        if (!file) {
            return;
        }
        try {
            const text = await dispatch(readExternalLrcFile(file));
            dispatch(lyricsAttached([{ trackId, text }]));
            await dispatch(flushStorage());
        } catch (error) {
            logger.warn(`Attaching an .lrc file to track ${trackId} failed`, error);
            dispatch(noticeShown(t(`files.refusal.${getImportRefusal(error)}`)));
        }
    };
}

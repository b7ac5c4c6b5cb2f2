import { readShareFile } from '@/domain/sharing/decodeShare';
import { assertWithinLimit } from '@/domain/sharing/payloadFormat';
import type { DecodedShare } from '@/domain/sharing/share';
import { ShareError } from '@/domain/sharing/ShareError';
import { readShareLink } from '@/domain/sharing/shareLink';
import { t } from '@/i18n';
import type { FileSystem } from '@/services/fileSystem/FileSystem';
import { readExternalFile } from '@/services/fileSystem/temporaryFiles';
import { noticeShown } from '../notice/slice';
import type { AppThunk } from '../types';
import { shareReceived, type ShareReadResult, type ShareSource } from './slice';

function decodeSource(source: ShareSource, fileSystem: FileSystem): Promise<DecodedShare> {
    if ('text' in source) {
        return readShareLink(source.text);
    }
    assertWithinLimit(source.file.size ?? 0);
    return readExternalFile(fileSystem, source.file, readShareFile);
}

export function readShare(source: ShareSource): AppThunk<Promise<ShareReadResult>> {
    return async (_dispatch, _getState, { fileSystem, logger }) => {
        try {
            return { status: 'ready', share: await decodeSource(source, fileSystem) };
        } catch (error) {
            if (error instanceof ShareError) {
                return { status: 'failed', failure: error.reason };
            }
            logger.warn('Reading a share file failed', error);
            return { status: 'failed', failure: 'unreadable' };
        }
    };
}

export function pickShareFile(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { documentPicker, logger }) => {
        try {
            const [file] = await documentPicker.pickFiles({ allowsMultiple: false });
            if (file) {
                dispatch(shareReceived({ file }));
            }
        } catch (error) {
            logger.warn('Picking a share file failed', error);
            dispatch(noticeShown(t('app.openFileFailed')));
        }
    };
}

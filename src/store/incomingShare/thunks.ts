import { readShareFile } from '@/domain/sharing/decodeShare';
import { assertShareSize } from '@/domain/sharing/payloadFormat';
import { ShareError } from '@/domain/sharing/ShareError';
import { readShareLink } from '@/domain/sharing/shareLink';
import { pickFiles, readExternalFile } from '../externalFiles/thunks';
import type { AppThunk } from '../types';
import { shareReceived, type ShareReadResult, type ShareSource } from './slice';

export function readShare(source: ShareSource): AppThunk<Promise<ShareReadResult>> {
    return async (dispatch, _getState, { logger }) => {
        try {
            const share =
                'text' in source
                    ? await readShareLink(source.text)
                    : await dispatch(readExternalFile(source.file, assertShareSize, readShareFile));
            return { status: 'ready', share };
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
    return async (dispatch) => {
        const [file] = await dispatch(pickFiles());
        if (file) {
            dispatch(shareReceived({ file }));
        }
    };
}

import { t } from '@/i18n';
import { noticeShown } from '../notice/slice';
import type { AppThunk } from '../types';
import { filesQueued } from './slice';

/** Opens the system picker, and starts importing what the user picks. */
export function pickFilesToImport(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { documentPicker, logger }) => {
        try {
            const files = await documentPicker.pickFiles({ allowsMultiple: true });
            if (files.length > 0) {
                dispatch(filesQueued(files));
            }
        } catch (error) {
            logger.warn('The document picker failed', error);
            dispatch(noticeShown(t('files.pickerFailed')));
        }
    };
}

import type { ProgressOptions } from '@/domain/files/fileChunks';
import { encodeRatingsCsv } from '@/domain/ratingsFile/encodeRatingsCsv';
import { t } from '@/i18n';
import { exportFile } from '../externalFiles/exportFile';
import type { AppThunk } from '../types';
import { selectExportedRatings } from './selectors';

/** Opens the share sheet with every rating as CSV. */
export function exportRatings(options?: ProgressOptions): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const chunks = encodeRatingsCsv(selectExportedRatings(getState()));
        const file = {
            baseName: t('importExport.export.fileName'),
            extension: 'csv',
            mimeType: 'text/csv',
            chunks,
        };
        await dispatch(exportFile(file, options));
    };
}

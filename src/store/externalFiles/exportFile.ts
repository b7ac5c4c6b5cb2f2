import { format } from 'date-fns/format';
import type { FileChunk, ProgressOptions } from '@/domain/files/fileChunks';
import { TEMPORARY_DIRECTORY } from '@/services/fileSystem/FileSystem';
import { withTemporaryPath } from '@/services/fileSystem/temporaryFiles';
import { writeChunks } from '@/services/fileSystem/writeChunks';
import type { AppThunk } from '../types';

interface ExportedFile {
    baseName: string;
    extension: string;
    mimeType: string;
    chunks: Iterable<FileChunk>;
}

/** Writes a file whose name ends in today's date, and opens the share sheet with it. */
export function exportFile(
    { baseName, extension, mimeType, chunks }: ExportedFile,
    options?: ProgressOptions,
): AppThunk<Promise<void>> {
    return async (_dispatch, _getState, { fileSystem, shareSheet }) => {
        const path = `${TEMPORARY_DIRECTORY}/${baseName} ${format(Date.now(), 'yyyy-MM-dd')}.${extension}`;
        // `path` is not unique, and a cancelled export may still be writing.
        await withTemporaryPath(fileSystem, async (temporaryPath) => {
            await writeChunks(fileSystem, temporaryPath, chunks, options);
            // The file of an earlier export remains if its share sheet never reported back.
            await fileSystem.deleteFile(path);
            await fileSystem.moveFile(temporaryPath, path);
        });
        try {
            await shareSheet.shareContent({ files: [{ path, mimeType }] });
        } finally {
            // The next launch deletes a file that remains.
            await fileSystem.deleteFile(path).catch(() => undefined);
        }
    };
}

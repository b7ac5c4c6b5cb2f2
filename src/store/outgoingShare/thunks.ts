import { encodeShare } from '@/domain/sharing/encodeShare';
import { fitShareLink } from '@/domain/sharing/fitShareLink';
import { SHARE_FILE_EXTENSION } from '@/domain/sharing/payloadFormat';
import { rankTracks } from '@/domain/sharing/rankTracks';
import { MIN_FAVORITE_STARS } from '@/domain/sharing/share';
import { ShareError } from '@/domain/sharing/ShareError';
import { t } from '@/i18n';
import { TEMPORARY_DIRECTORY, type FileSystem } from '@/services/fileSystem/FileSystem';
import type { SharedFile } from '@/services/shareSheet/ShareSheet';
import type { CapturableView } from '@/services/viewCapture/ViewCapture';
import { noticeShown } from '../notice/slice';
import { selectStars, selectVisibleLove } from '../ratings/selectors';
import type { AppThunk } from '../types';
import { formatFileName, formatPartialLabel, formatShareMessage } from './formatShare';
import { loadScopeTracks } from './selectors';
import { needsShareFile, type ShareDraft, type ShareScope } from './shareDraft';

/** Bytes reach native code as base64, and encoding megabytes at once would delay a tap. */
const WRITE_STEP_BYTE_COUNT = 128 * 1024;

/** Resolves with `null` if `scope` has no tracks. */
export function prepareShare(scope: ShareScope, label: string): AppThunk<Promise<ShareDraft | null>> {
    return async (_dispatch, getState) => {
        const state = getState();
        const rankedTracks = await rankTracks(
            await loadScopeTracks(state, scope),
            (ratingKey) => ({
                stars: selectStars(state, ratingKey),
                love: selectVisibleLove(state, ratingKey),
            }),
            scope.trackId || scope.playlist ? 0 : MIN_FAVORITE_STARS,
        );
        if (rankedTracks.length === 0) {
            return null;
        }
        const items = rankedTracks.map(({ item }) => item);
        const fittedLink = await fitShareLink({ label, items }, (linkItemCount) =>
            formatPartialLabel(label, linkItemCount, items.length),
        );
        return { label, items, rankedTracks, ...fittedLink };
    };
}

function describeFile(label: string, extension: string, mimeType: string): SharedFile {
    return { path: `${TEMPORARY_DIRECTORY}/${formatFileName(label, extension)}`, mimeType };
}

async function writeInSteps(fileSystem: FileSystem, path: string, bytes: Uint8Array): Promise<void> {
    await fileSystem.writeFile(path, bytes.subarray(0, WRITE_STEP_BYTE_COUNT));
    for (let start = WRITE_STEP_BYTE_COUNT; start < bytes.length; start += WRITE_STEP_BYTE_COUNT) {
        await fileSystem.appendFile(path, bytes.subarray(start, start + WRITE_STEP_BYTE_COUNT));
    }
}

/** Opens the share sheet with a picture of `cardView`, the message and, for a long list, the share file. */
export function sendShare(draft: ShareDraft, cardView: CapturableView): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { fileSystem, logger, shareSheet, viewCapture }) => {
        const cardFile = describeFile(draft.label, 'png', 'image/png');
        const shareFile = describeFile(draft.label, SHARE_FILE_EXTENSION, 'application/octet-stream');
        const files = needsShareFile(draft) ? [cardFile, shareFile] : [cardFile];
        try {
            await viewCapture.captureView(cardView, cardFile.path);
            if (needsShareFile(draft)) {
                await writeInSteps(fileSystem, shareFile.path, await encodeShare(draft));
            }
            await shareSheet.shareContent({ message: formatShareMessage(draft), files });
        } catch (error) {
            logger.warn('Sharing ratings failed', error);
            dispatch(
                noticeShown(t(error instanceof ShareError ? 'sharing.send.tooLarge' : 'sharing.send.failed')),
            );
        }
        // The next launch deletes any file that remains.
        await Promise.all(files.map(({ path }) => fileSystem.deleteFile(path))).catch(() => undefined);
    };
}

import { createId } from '@/domain/ids/createId';
import type { RatingEdit } from '@/domain/ratings/rating';
import { planImport, type ImportPlan } from '@/domain/ratingsFile/planImport';
import { assertRatingsFileSize, hasRatingValue, RatingsFileError } from '@/domain/ratingsFile/ratingsFile';
import { readRatingsFile } from '@/domain/ratingsFile/readRatingsFile';
import { t } from '@/i18n';
import type { ExternalFile } from '@/services/fileSystem/FileSystem';
import { pickFiles, readExternalFile } from '../externalFiles/thunks';
import { revertHistoryEntry } from '../history/thunks';
import { waitForLibrary } from '../library/waitForLibrary';
import { noticeShown } from '../notice/slice';
import { changeRatingsInChunks } from '../ratings/changeRatingsInChunks';
import { selectShownRating } from '../ratings/selectors';
import { applyInitialRatings, editRatings } from '../ratings/thunks';
import { selectAllTracks } from '../tracks/selectors';
import type { AppThunk, RootState } from '../types';
import { ratingsImportChanged, ratingsImportDismissed, type RatingsImportState } from './slice';

export type ConflictResolution = 'keepExisting' | 'overwrite';

function selectIsTaskActive({ ratingsImport }: RootState, taskId: string): boolean {
    return 'taskId' in ratingsImport && ratingsImport.taskId === taskId;
}

/** Resolves with the state that follows `reading`. */
function createPreview(file: ExternalFile, taskId: string): AppThunk<Promise<RatingsImportState>> {
    return async (dispatch, getState, { logger }) => {
        const isCancelled = () => !selectIsTaskActive(getState(), taskId);
        const onProgress = (fraction: number) =>
            dispatch(ratingsImportChanged({ status: 'reading', taskId, fraction }));
        try {
            const fileTracks = await dispatch(
                readExternalFile(file, assertRatingsFileSize, (copy) =>
                    readRatingsFile(copy, { onProgress, isCancelled }),
                ),
            );
            if (!fileTracks.some(hasRatingValue)) {
                return { status: 'failed', failure: { reason: 'noRatings' } };
            }
            await dispatch(waitForLibrary());
            const plan = await planImport(fileTracks, selectAllTracks(getState()), (ratingKey) =>
                selectShownRating(getState(), ratingKey),
            );
            return { status: 'preview', fileName: file.name, plan };
        } catch (error) {
            if (error instanceof RatingsFileError) {
                return { status: 'failed', failure: { reason: error.reason, location: error.location } };
            }
            if (!isCancelled()) {
                logger.warn('Reading a ratings file failed', error);
            }
            return { status: 'failed', failure: { reason: 'readFailed' } };
        }
    };
}

/** Reads the file that the user picks, and shows what importing it would do. No rating changes. */
export function previewRatingsImport(): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const [file] = await dispatch(pickFiles());
        if (!file) {
            return;
        }
        const taskId = createId();
        dispatch(ratingsImportChanged({ status: 'reading', taskId, fraction: 0 }));
        const nextState = await dispatch(createPreview(file, taskId));
        if (selectIsTaskActive(getState(), taskId)) {
            dispatch(ratingsImportChanged(nextState));
        }
    };
}

/** Applies `plan` as one history entry. Cancelling reverts the part that was applied. */
export function applyRatingsImport(
    plan: ImportPlan,
    resolution: ConflictResolution,
): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const batchId = createId();
        const editCount = plan.additions.length + plan.conflicts.length;
        const steps = [
            { edits: plan.additions, applyEdits: applyInitialRatings },
            // A kept conflict can still fill the track's other field.
            {
                edits: plan.conflicts,
                applyEdits: resolution === 'overwrite' ? editRatings : applyInitialRatings,
            },
        ];
        let appliedCount = 0;
        let changedCount = 0;

        dispatch(ratingsImportChanged({ status: 'applying', taskId: batchId, fraction: 0 }));
        for (const { edits, applyEdits } of steps) {
            const applyChunk = (chunk: RatingEdit[]) => {
                if (selectIsTaskActive(getState(), batchId)) {
                    changedCount += dispatch(applyEdits(chunk, 'import', batchId)).length;
                    appliedCount += chunk.length;
                    const fraction = appliedCount / editCount;
                    dispatch(ratingsImportChanged({ status: 'applying', taskId: batchId, fraction }));
                }
            };
            await dispatch(changeRatingsInChunks(edits, (edit) => edit.target.ratingKey, applyChunk));
        }
        if (!selectIsTaskActive(getState(), batchId)) {
            await dispatch(revertHistoryEntry(batchId));
        } else if (changedCount > 0) {
            dispatch(ratingsImportChanged({ status: 'applied', batchId, changedCount }));
        } else {
            dispatch(ratingsImportDismissed());
            dispatch(noticeShown(t('importExport.import.unchanged')));
        }
    };
}

export function undoRatingsImport(batchId: string): AppThunk<Promise<void>> {
    return async (dispatch) => {
        dispatch(ratingsImportDismissed());
        const count = await dispatch(revertHistoryEntry(batchId));
        dispatch(noticeShown(t('importExport.import.undone', { count })));
    };
}

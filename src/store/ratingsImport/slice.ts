import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { ImportPlan } from '@/domain/ratingsFile/planImport';
import type { CsvLocation, RatingsFileErrorReason } from '@/domain/ratingsFile/ratingsFile';

export interface ImportFailure {
    reason: RatingsFileErrorReason | 'readFailed' | 'noRatings';
    location?: CsvLocation;
}

export type RatingsImportState =
    | { status: 'idle' }
    /** The task with `taskId` stops as soon as the state no longer names it. */
    | { status: 'reading' | 'applying'; taskId: string; fraction: number }
    | { status: 'preview'; fileName: string; plan: ImportPlan }
    | { status: 'applied'; batchId: string; changedCount: number }
    | { status: 'failed'; failure: ImportFailure };

const initialState: RatingsImportState = { status: 'idle' };

export const ratingsImportChanged = createAction<RatingsImportState>('ratingsImport/ratingsImportChanged');

/** Cancels a running import, or closes its preview or result. */
export const ratingsImportDismissed = createAction('ratingsImport/ratingsImportDismissed');

/** Closes a preview or a result. A running import continues. */
export const importScreenClosed = createAction('ratingsImport/importScreenClosed');

/** Avoids Immer, which would visit every edit of a plan. */
export function ratingsImportReducer(
    state: RatingsImportState = initialState,
    action: UnknownAction,
): RatingsImportState {
    const isRunning = 'taskId' in state;
    if (ratingsImportDismissed.match(action) || (importScreenClosed.match(action) && !isRunning)) {
        return initialState;
    }
    return ratingsImportChanged.match(action) ? action.payload : state;
}

import type { Rating } from '@/domain/ratings/rating';
import type { RatingIndex } from '@/domain/sync/ratingIndex';
import type { CursorChange, SyncCursor } from '@/domain/sync/syncCursor';
import type { SyncProblem } from '@/domain/sync/SyncError';

export type CloudStatus = 'available' | SyncProblem;

export interface PullResult {
    ratings: RatingIndex;
    /** Apply it only after `ratings` are durably stored. */
    cursorChange: CursorChange;
    /** The errors of files that the location refused. The next pull tries those files again. */
    readErrors: unknown[];
}

/** The rating records in the user's cloud, as one device sees them. */
export interface CloudStore {
    pushRatings(ratings: readonly Rating[]): Promise<CursorChange>;
    /** Reads the records of the files that `since` does not hold. `onProgress` gets a number from 0 to 1. */
    pullRatings(since: SyncCursor, onProgress?: (fraction: number) => void): Promise<PullResult>;
    /** Tests whether the location can be listed and written. It never rejects. */
    getStatus(): Promise<CloudStatus>;
    /** Replaces this device's small files with one, if there are enough of them. */
    compactFiles(cursor: SyncCursor): Promise<CursorChange>;
}

import { createCoalescedTask } from '@/domain/async/createCoalescedTask';
import { listCompactableFiles } from '@/domain/sync/syncCursor';
import { getSyncProblem } from '@/domain/sync/SyncError';
import type { SyncLocation } from '@/domain/sync/syncLocation';
import { selectIsOnline } from '../lifecycle/slice';
import { syncFailed, syncStarted, syncStopped, syncSucceeded } from '../syncActivity/slice';
import type { AppDispatch, RootState, StoreDependencies } from '../types';
import { createRetryTimer } from './createRetryTimer';
import { pullRemoteRatings } from './pullRemoteRatings';
import { pushPendingRatings } from './pushPendingRatings';
import { advanceCursor, type SyncSession } from './syncSession';

/** Counted from the first pending change. It joins quick taps into one file. */
const PUSH_DELAY_MS = 1000;

interface StoreAccess {
    dispatch: AppDispatch;
    getState: () => RootState;
    extra: StoreDependencies;
}

/** Schedules the work of one `SyncSession`. A push does not wait for a pull, so a long pull delays no rating. */
export class SyncEngine {
    private readonly session: SyncSession;
    private readonly retryTimer = createRetryTimer(() => this.requestSync());
    private readonly runPush = createCoalescedTask(() => pushPendingRatings(this.session));
    private pushTimer: ReturnType<typeof setTimeout> | undefined;
    private hasEnded = false;

    /** Pulls, pushes and compacts. It never rejects: a failure is reported and retried. */
    readonly requestSync = createCoalescedTask(() => this.attemptTask(() => this.runSync()));

    constructor(location: SyncLocation, { dispatch, getState, extra }: StoreAccess) {
        this.session = {
            getState,
            logger: extra.logger,
            persistence: extra.persistence,
            dispatch: (action: Parameters<AppDispatch>[0]) => {
                this.assertActive();
                return dispatch(action);
            },
            openStore: () => {
                this.assertActive();
                return extra.cloud.openStore(location, getState().settings.deviceId);
            },
        };
    }

    schedulePush(): void {
        this.pushTimer ??= setTimeout(() => {
            this.pushTimer = undefined;
            this.requestPush();
        }, PUSH_DELAY_MS);
    }

    /** Pushes now. A whole sync follows if it has a problem to clear or files to compact. */
    requestPush(): void {
        this.attemptTask(async () => {
            await this.runPush();
            const { settings, sync, syncActivity } = this.session.getState();
            if (syncActivity.problem || listCompactableFiles(sync.cursor, settings.deviceId).length > 0) {
                this.requestSync();
            }
        });
    }

    handleReconnection(): void {
        this.retryTimer.resetBackoff();
        this.requestSync();
    }

    endSession(): void {
        this.session.dispatch(syncStopped());
        this.hasEnded = true;
        this.retryTimer.resetBackoff();
        clearTimeout(this.pushTimer);
    }

    private assertActive(): void {
        if (this.hasEnded) {
            throw new Error('The sync session has ended');
        }
    }

    private async runSync(): Promise<void> {
        const { session } = this;
        session.dispatch(syncStarted());
        const cloudStore = await session.openStore();
        const { readErrors } = await pullRemoteRatings(session, cloudStore);
        await this.runPush();
        advanceCursor(session, await cloudStore.compactFiles(session.getState().sync.cursor));
        // A push can fail during a compaction, and the success below would cancel its retry.
        await this.runPush();
        if (readErrors.length > 0) {
            throw readErrors[0];
        }
        session.dispatch(syncSucceeded(Date.now()));
        this.retryTimer.resetBackoff();
    }

    /** Skips `task` while offline, because a file provider would accept a push that it cannot upload. */
    private async attemptTask(task: () => Promise<void>): Promise<void> {
        if (!selectIsOnline(this.session.getState())) {
            return;
        }
        try {
            await task();
        } catch (error) {
            if (!this.hasEnded) {
                this.session.logger.warn('Sync failed', error);
                this.session.dispatch(syncFailed(getSyncProblem(error)));
                this.retryTimer.scheduleRetry();
            }
        }
    }
}

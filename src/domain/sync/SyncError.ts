/** Why a location cannot be used. `refused` is every failure without a more specific remedy. */
export type SyncProblem = 'unreachable' | 'unauthorized' | 'quotaExceeded' | 'accessLost' | 'refused';

/** It has no `cause`, because an HTTP client's error can hold the request and its password. */
export class SyncError extends Error {
    readonly problem: SyncProblem;

    constructor(problem: SyncProblem, message: string) {
        super(message);
        this.name = 'SyncError';
        this.problem = problem;
    }
}

export function getSyncProblem(error: unknown): SyncProblem {
    return error instanceof SyncError ? error.problem : 'refused';
}

import { useEffect, useRef, useState } from 'react';
import { BackupError, type BackupErrorReason } from '@/domain/backup/backup';
import type { ProgressOptions } from '@/domain/files/fileChunks';

type FileTaskName = 'export' | 'backup' | 'readBackup' | 'restore';

type FileTaskState =
    | { status: 'idle' }
    | { status: 'running'; name: FileTaskName; fraction: number }
    | { status: 'failed'; name: FileTaskName; reason: BackupErrorReason | 'fileError' };

export interface FileTask {
    state: FileTaskState;
    /** Resolves with `undefined` if the task fails or is cancelled. */
    runTask<Result>(
        name: FileTaskName,
        task: (options: ProgressOptions) => Promise<Result>,
    ): Promise<Result | undefined>;
    cancelTask(): void;
}

/** Tracks the progress and failure of one task at a time. Unmounting cancels it. */
export function useFileTask(): FileTask {
    const [state, setState] = useState<FileTaskState>({ status: 'idle' });
    const controllerRef = useRef<AbortController>(undefined);

    useEffect(() => () => controllerRef.current?.abort(), []);

    return {
        state,
        async runTask(name, task) {
            controllerRef.current = new AbortController();
            const { signal } = controllerRef.current;
            const showState = (nextState: FileTaskState) => !signal.aborted && setState(nextState);
            const onProgress = (fraction: number) => showState({ status: 'running', name, fraction });
            onProgress(0);
            try {
                const result = await task({ onProgress, isCancelled: () => signal.aborted });
                showState({ status: 'idle' });
                return signal.aborted ? undefined : result;
            } catch (error) {
                showState({
                    status: 'failed',
                    name,
                    reason: error instanceof BackupError ? error.reason : 'fileError',
                });
                return undefined;
            }
        },
        cancelTask() {
            controllerRef.current?.abort();
            setState({ status: 'idle' });
        },
    };
}

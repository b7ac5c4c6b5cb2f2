import { useState } from 'react';
import type { SyncProblem } from '@/domain/sync/SyncError';
import { useAppDispatch } from '@/store/hooks';
import { connectDirectory } from '@/store/sync/thunks';

export interface DirectoryPicker {
    isBusy: boolean;
    /** Why the directory that was picked last cannot be used. */
    problem: SyncProblem | null;
    pickDirectory(): void;
    dismissProblem(): void;
}

export function useDirectoryPicker(): DirectoryPicker {
    const dispatch = useAppDispatch();
    const [isBusy, setIsBusy] = useState(false);
    const [problem, setProblem] = useState<SyncProblem | null>(null);

    async function pickDirectory() {
        if (isBusy) {
            return;
        }
        setIsBusy(true);
        setProblem(await dispatch(connectDirectory()));
        setIsBusy(false);
    }

    return { isBusy, problem, pickDirectory, dismissProblem: () => setProblem(null) };
}

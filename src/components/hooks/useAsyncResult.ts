import { useEffect, useState } from 'react';

interface AsyncResult<Result> {
    /** The latest result: `undefined` at first, and that of an earlier `compute` while `isPending`. */
    result: Result | undefined;
    isPending: boolean;
}

/** Runs `compute` whenever it changes, so it must be memoized. A rejection goes to the error boundary. */
export function useAsyncResult<Result>(compute: () => Promise<Result>): AsyncResult<Result> {
    const [settled, setSettled] = useState<{ compute: unknown; result: Result }>();

    useEffect(() => {
        let isCurrent = true;
        compute().then(
            (result) => isCurrent && setSettled({ compute, result }),
            (error: unknown) =>
                setSettled(() => {
                    throw error;
                }),
        );
        return () => {
            isCurrent = false;
        };
    }, [compute]);

    return { result: settled?.result, isPending: settled?.compute !== compute };
}

import { useEffect, useReducer } from 'react';
import { useAppSelector } from '@/store/hooks';
import { selectIsInForeground } from '@/store/lifecycle/slice';

/** Returns `Date.now()`, and renders again every `intervalMs` while the app is in the foreground. */
export function useCurrentTime(intervalMs: number): number {
    const isInForeground = useAppSelector(selectIsInForeground);
    const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

    useEffect(() => {
        if (!isInForeground) {
            return;
        }
        const timer = setInterval(requestRender, intervalMs);
        return () => clearInterval(timer);
    }, [intervalMs, isInForeground]);

    return Date.now();
}

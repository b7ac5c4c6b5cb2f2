import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { hasSameItems } from '@/domain/collections/arrays';
import { useAppStore } from '@/store/hooks';
import type { RootState } from '@/store/types';

/**
 * Reads the store without subscribing to it. `select` runs again when one of `inputs` changes, when the
 * screen regains focus, and when the returned function is called. It never runs again on a hidden screen.
 */
export function useSnapshot<Value>(
    select: (state: RootState) => Value,
    inputs: readonly unknown[],
): [value: Value, refresh: () => void] {
    const store = useAppStore();
    const isFocused = useIsFocused();
    const [snapshot, setSnapshot] = useState(() => ({ inputs, isFocused, value: select(store.getState()) }));

    function refreshSnapshot(): Value {
        const value = isFocused ? select(store.getState()) : snapshot.value;
        setSnapshot({ inputs, isFocused, value });
        return value;
    }

    const isCurrent = snapshot.isFocused === isFocused && hasSameItems(snapshot.inputs, inputs);
    return [isCurrent ? snapshot.value : refreshSnapshot(), refreshSnapshot];
}

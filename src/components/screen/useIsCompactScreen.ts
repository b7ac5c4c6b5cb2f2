import { useSafeAreaFrame } from 'react-native-safe-area-context';

const COMPACT_HEIGHT = 700;

/** On a short screen, controls move closer together to leave room for the artwork. */
export function useIsCompactScreen(): boolean {
    return useSafeAreaFrame().height < COMPACT_HEIGHT;
}

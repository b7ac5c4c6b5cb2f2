import type { Track } from '@/domain/tracks/track';
import { useAppDispatch } from '@/store/hooks';
import { startQuickRate } from '@/store/quickRate/thunks';
import { useRootNavigation } from '../routes';

/** Returns a function that opens Quick Rate on the unrated ones among `tracks`. */
export function useStartQuickRate(): (tracks: readonly Track[]) => void {
    const dispatch = useAppDispatch();
    const navigation = useRootNavigation();
    return async (tracks) => {
        if (await dispatch(startQuickRate(tracks))) {
            navigation.navigate('QuickRate');
        }
    };
}

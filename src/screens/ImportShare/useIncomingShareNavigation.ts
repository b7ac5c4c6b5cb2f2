import { useEffect } from 'react';
import { useAppSelector } from '@/store/hooks';
import { useRootNavigation } from '../routes';

/** Shows Import Share when a share link or file is opened. */
export function useIncomingShareNavigation(): void {
    const navigation = useRootNavigation();
    const incomingShare = useAppSelector((state) => state.incomingShare);

    useEffect(() => {
        if (incomingShare.status !== 'idle') {
            navigation.navigate('ImportShare', undefined, { pop: true });
        }
    }, [incomingShare, navigation]);
}

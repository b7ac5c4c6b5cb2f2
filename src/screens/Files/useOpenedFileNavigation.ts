import { useEffect } from 'react';
import { shouldShowFilesChanged } from '@/store/fileImport/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useRootNavigation } from '../routes';

/** Shows Files when another app opens an audio file in Starling. */
export function useOpenedFileNavigation(): void {
    const dispatch = useAppDispatch();
    const navigation = useRootNavigation();
    const shouldShowFiles = useAppSelector((state) => state.fileImport.shouldShowFiles);

    useEffect(() => {
        if (shouldShowFiles) {
            dispatch(shouldShowFilesChanged(false));
            navigation.navigate(
                'Library',
                { screen: 'Files', params: { screen: 'TabRoot', pop: true } },
                { pop: true },
            );
        }
    }, [shouldShowFiles, dispatch, navigation]);
}

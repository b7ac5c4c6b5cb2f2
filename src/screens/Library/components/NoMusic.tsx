import Music from 'lucide-react-native/icons/music';
import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/status/EmptyState';
import { LoadingState } from '@/components/status/LoadingState';
import { t } from '@/i18n';
import { useRootNavigation } from '@/screens/routes';
import { selectIsBrowseIndexCurrent } from '@/store/browseIndex/selectors';
import { useAppSelector } from '@/store/hooks';
import { selectLibraryStatus } from '@/store/library/selectors';
import { LibraryAccessState } from '../access/LibraryAccessState';

/** Says why the index has no song. */
export function NoMusic() {
    const navigation = useRootNavigation();
    const isIndexCurrent = useAppSelector(selectIsBrowseIndexCurrent);
    const libraryStatus = useAppSelector(selectLibraryStatus);
    const openFiles = () => navigation.navigate('Library', { screen: 'Files' });

    if (!isIndexCurrent) {
        return <LoadingState message={t('browse.indexing')} />;
    }
    if (libraryStatus !== 'ready') {
        return (
            <LibraryAccessState>
                <Button title={t('browse.empty.openFiles')} onPress={openFiles} />
            </LibraryAccessState>
        );
    }
    return (
        <EmptyState icon={Music} title={t('browse.empty.title')} message={t('browse.empty.message')}>
            <Button variant="primary" title={t('browse.empty.openFiles')} onPress={openFiles} />
        </EmptyState>
    );
}

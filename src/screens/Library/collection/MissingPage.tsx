import SearchX from 'lucide-react-native/icons/search-x';
import { Button } from '@/components/buttons/Button';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/status/EmptyState';
import { LoadingState } from '@/components/status/LoadingState';
import { t } from '@/i18n';
import { selectIsMusicLoading } from '@/store/browseIndex/selectors';
import { useAppSelector } from '@/store/hooks';
import { useTabNavigation } from '../routes';

/** The page of an album, an artist or a playlist that is not indexed yet, or was removed. */
export function MissingPage() {
    const navigation = useTabNavigation();
    const isLoading = useAppSelector(selectIsMusicLoading);
    return (
        <Screen>
            <NavigationBar />
            {isLoading ? (
                <LoadingState message={t('browse.indexing')} />
            ) : (
                <EmptyState
                    icon={SearchX}
                    title={t('browse.missing.title')}
                    message={t('browse.missing.message')}
                >
                    <Button title={t('browse.missing.goBack')} onPress={() => navigation.goBack()} />
                </EmptyState>
            )}
        </Screen>
    );
}

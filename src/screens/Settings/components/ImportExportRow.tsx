import Archive from 'lucide-react-native/icons/archive';
import { ListRow } from '@/components/form/ListRow';
import { t } from '@/i18n';
import { useRootNavigation } from '@/screens/routes';
import { selectHasRecoveryFailed } from '@/store/backup/selectors';
import { useAppSelector } from '@/store/hooks';

export function ImportExportRow() {
    const navigation = useRootNavigation();
    const hasRecoveryFailed = useAppSelector(selectHasRecoveryFailed);
    return (
        <ListRow
            icon={Archive}
            title={t('importExport.title')}
            caption={hasRecoveryFailed ? t('importExport.automatic.paused') : undefined}
            captionColor="danger"
            onPress={() => navigation.navigate('ImportExport')}
        />
    );
}

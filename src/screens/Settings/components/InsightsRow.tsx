import ChartColumn from 'lucide-react-native/icons/chart-column';
import { ListRow } from '@/components/form/ListRow';
import { t } from '@/i18n';
import { useRootNavigation } from '@/screens/routes';

export function InsightsRow() {
    const navigation = useRootNavigation();
    return (
        <ListRow
            icon={ChartColumn}
            title={t('history.title')}
            onPress={() => navigation.navigate('Insights')}
        />
    );
}

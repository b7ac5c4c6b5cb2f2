import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { ListRow } from '@/components/form/ListRow';
import { t } from '@/i18n';
import { useRootNavigation } from '@/screens/routes';
import { useAppSelector } from '@/store/hooks';
import { selectEnabledSchedules } from '@/store/schedules/slice';

export function SchedulesRow() {
    const navigation = useRootNavigation();
    const count = useAppSelector((state) => selectEnabledSchedules(state).length);
    return (
        <ListRow
            icon={AlarmClock}
            title={t('schedules.title')}
            value={t('schedules.enabledCount', { count })}
            onPress={() => navigation.navigate('Schedules')}
        />
    );
}

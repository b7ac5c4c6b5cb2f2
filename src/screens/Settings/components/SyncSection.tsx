import Cloud from 'lucide-react-native/icons/cloud';
import Server from 'lucide-react-native/icons/server';
import { ListRow } from '@/components/form/ListRow';
import { Section } from '@/components/form/Section';
import { ToggleRow } from '@/components/form/Toggle';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/settings/slice';
import { selectSyncProblem } from '@/store/sync/selectors';
import { selectSyncLocation } from '@/store/sync/slice';
import { useRootNavigation } from '../../routes';
import { useSyncStatus } from '../../Sync/useSyncStatus';

export function SyncSection() {
    const dispatch = useAppDispatch();
    const navigation = useRootNavigation();
    const location = useAppSelector(selectSyncLocation);
    const problem = useAppSelector(selectSyncProblem);
    const { status, title } = useSyncStatus();

    function handleToggle(syncEnabled: boolean) {
        dispatch(settingsChanged({ syncEnabled }));
        if (syncEnabled && !location) {
            navigation.navigate('Sync');
        }
    }

    return (
        <Section title={t('sync.title')}>
            <ToggleRow
                icon={Cloud}
                title={t('sync.cloudSync')}
                caption={status === 'off' ? undefined : title}
                isOn={status !== 'off'}
                onChange={handleToggle}
            />
            <ListRow
                icon={Server}
                title={t('sync.location.title')}
                value={t(`sync.location.${location?.kind ?? 'none'}`)}
                caption={problem ? t(`sync.problem.${problem}.title`) : undefined}
                captionColor="danger"
                onPress={() => navigation.navigate('Sync')}
            />
        </Section>
    );
}

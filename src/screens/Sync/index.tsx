import Monitor from 'lucide-react-native/icons/monitor';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { Banner } from '@/components/status/Banner';
import { t } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import { selectSyncLocation } from '@/store/sync/slice';
import type { RootScreenProps } from '../routes';
import { DisconnectSection } from './components/DisconnectSection';
import { LocationSection } from './components/LocationSection';
import { ProblemBanner } from './components/ProblemBanner';
import { StatusCard } from './components/StatusCard';
import { SyncProgressCard } from './components/SyncProgressCard';
import { useDirectoryPicker } from './useDirectoryPicker';

export function SyncScreen({ navigation }: RootScreenProps<'Sync'>) {
    const location = useAppSelector(selectSyncLocation);
    const directoryPicker = useDirectoryPicker();

    function openWebDavSetup() {
        directoryPicker.dismissProblem();
        navigation.navigate('WebDavSetup');
    }

    return (
        <Screen>
            <NavigationBar title={t('sync.title')} />
            <ScrollContent>
                <StatusCard />
                <SyncProgressCard />
                <ProblemBanner
                    onReconnect={
                        location?.kind === 'webDav' ? openWebDavSetup : directoryPicker.pickDirectory
                    }
                />
                <LocationSection
                    location={location}
                    directoryPicker={directoryPicker}
                    onWebDavPress={openWebDavSetup}
                />
                {location && <DisconnectSection />}
                <Banner
                    icon={Monitor}
                    iconColor="secondaryText"
                    title={t('sync.desktop.title')}
                    message={t('sync.desktop.message')}
                />
            </ScrollContent>
        </Screen>
    );
}

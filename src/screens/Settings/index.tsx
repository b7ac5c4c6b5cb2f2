import Info from 'lucide-react-native/icons/info';
import { ListRow } from '@/components/form/ListRow';
import { Section } from '@/components/form/Section';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { t } from '@/i18n';
import type { RootScreenProps } from '../routes';
import { AppearanceRow } from './components/AppearanceRow';
import { AutoplayRow } from './components/AutoplayRow';
import { ImportExportRow } from './components/ImportExportRow';
import { InsightsRow } from './components/InsightsRow';
import { LibraryRatingRows } from './components/LibraryRatingRows';
import { LyricsSection } from './components/LyricsSection';
import { SchedulesRow } from './components/SchedulesRow';
import { SharingSection } from './components/SharingSection';
import { SoundBankRow } from './components/SoundBankRow';
import { SyncSection } from './components/SyncSection';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
    return (
        <Screen>
            <NavigationBar title={t('settings.title')} />
            <ScrollContent>
                <SyncSection />
                <Section title={t('settings.sections.ratings')}>
                    <LibraryRatingRows />
                    <InsightsRow />
                    <ImportExportRow />
                </Section>
                <Section title={t('settings.sections.playback')}>
                    <AutoplayRow />
                    <SchedulesRow />
                    <SoundBankRow />
                </Section>
                <LyricsSection />
                <SharingSection />
                <Section title={t('settings.sections.general')}>
                    <AppearanceRow />
                    <ListRow
                        icon={Info}
                        title={t('settings.about.title')}
                        onPress={() => navigation.navigate('About')}
                    />
                </Section>
            </ScrollContent>
        </Screen>
    );
}

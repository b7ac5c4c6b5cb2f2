import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AboutScreen } from './About';
import { ImportExportScreen } from './ImportExport';
import { ImportShareScreen } from './ImportShare';
import { InsightsScreen } from './Insights';
import { LibraryScreen } from './Library';
import { LicensesScreen } from './Licenses';
import { LyricsScreen } from './Lyrics';
import { MidiSettingsScreen } from './MidiSettings';
import { NowPlayingScreen } from './NowPlaying';
import { QuickRateScreen } from './QuickRate';
import { ScheduleEditorScreen } from './ScheduleEditor';
import { SchedulesScreen } from './Schedules';
import { SettingsScreen } from './Settings';
import { ShareRatingsScreen } from './ShareRatings';
import { SmartPlaylistEditorScreen } from './SmartPlaylistEditor';
import { SyncScreen } from './Sync';
import { WebDavSetupScreen } from './WebDavSetup';
import { useOpenedFileNavigation } from './Files/useOpenedFileNavigation';
import { useIncomingShareNavigation } from './ImportShare/useIncomingShareNavigation';
import { useNowPlayingLinks } from './NowPlaying/useNowPlayingLinks';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

/** Not `presentation: 'modal'`: on iOS a native modal would cover sheets and notices. */
const FROM_BOTTOM = { animation: 'slide_from_bottom', animationDuration: 280 } as const;

export function RootNavigator() {
    useOpenedFileNavigation();
    useIncomingShareNavigation();
    useNowPlayingLinks();

    return (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="NowPlaying" component={NowPlayingScreen} />
            <Stack.Screen name="Lyrics" component={LyricsScreen} options={FROM_BOTTOM} />
            <Stack.Screen name="Library" component={LibraryScreen} />
            <Stack.Screen
                name="SmartPlaylistEditor"
                component={SmartPlaylistEditorScreen}
                options={FROM_BOTTOM}
            />
            <Stack.Screen name="QuickRate" component={QuickRateScreen} options={FROM_BOTTOM} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Sync" component={SyncScreen} />
            <Stack.Screen name="WebDavSetup" component={WebDavSetupScreen} />
            <Stack.Screen name="Insights" component={InsightsScreen} />
            <Stack.Screen name="ImportExport" component={ImportExportScreen} />
            <Stack.Screen name="Schedules" component={SchedulesScreen} />
            <Stack.Screen name="ScheduleEditor" component={ScheduleEditorScreen} options={FROM_BOTTOM} />
            <Stack.Screen name="MidiSettings" component={MidiSettingsScreen} />
            <Stack.Screen name="ShareRatings" component={ShareRatingsScreen} />
            <Stack.Screen name="ImportShare" component={ImportShareScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Licenses" component={LicensesScreen} />
        </Stack.Navigator>
    );
}

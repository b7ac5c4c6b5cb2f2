import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PlaylistReference } from '@/domain/playlists/playlistReference';
import type { TemplateName } from '@/domain/smartPlaylists/templates';
import type { LibraryTabParams } from './Library/routes';

export type RootStackParams = {
    NowPlaying: undefined;
    Lyrics: undefined;
    Library: NavigatorScreenParams<LibraryTabParams>;
    /** With neither parameter, the editor starts a blank playlist. */
    SmartPlaylistEditor: { smartPlaylistId?: string; templateName?: TemplateName };
    QuickRate: undefined;
    Settings: undefined;
    Sync: undefined;
    WebDavSetup: undefined;
    Insights: undefined;
    ImportExport: undefined;
    Schedules: undefined;
    ScheduleEditor: { scheduleId?: string };
    MidiSettings: undefined;
    /** With neither parameter, the scope is all 4–5 star tracks. */
    ShareRatings: { trackId?: string; playlist?: PlaylistReference };
    ImportShare: undefined;
    About: undefined;
    Licenses: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
    RootStackParams,
    Name
>;

/** In a sheet this is the navigation container, which has `navigate`, `goBack` and `dispatch` only. */
export const useRootNavigation = useNavigation<NativeStackNavigationProp<RootStackParams>>;

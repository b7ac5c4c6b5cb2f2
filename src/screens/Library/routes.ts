import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PlaylistReference } from '@/domain/playlists/playlistReference';

/** Every tab is a stack of these routes, so that a page keeps the tab bar and returns to where it opened. */
export type TabStackParams = {
    TabRoot: undefined;
    Album: { id: string };
    Artist: { id: string };
    Playlist: PlaylistReference;
};

type TabName = 'Songs' | 'Albums' | 'Artists' | 'Playlists' | 'Files';

export type LibraryTabParams = Record<TabName, NavigatorScreenParams<TabStackParams> | undefined>;

export type TabScreenProps<Name extends keyof TabStackParams> = NativeStackScreenProps<TabStackParams, Name>;

export const useTabNavigation = useNavigation<NativeStackNavigationProp<TabStackParams>>;

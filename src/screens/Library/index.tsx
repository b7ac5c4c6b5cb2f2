import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Folder from 'lucide-react-native/icons/folder';
import ListMusic from 'lucide-react-native/icons/list-music';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Music from 'lucide-react-native/icons/music';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import { Icon } from '@/components/Icon';
import { Fill } from '@/components/Layout';
import { useNoticeOffset } from '@/components/notices/NoticeProvider';
import { MINI_PLAYER_HEIGHT, MiniPlayer } from '@/components/player/MiniPlayer';
import { t } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import { selectCurrentTrack } from '@/store/queue/selectors';
import { FilesScreen } from '../Files';
import type { RootScreenProps } from '../routes';
import { AlbumsTab } from './Albums';
import { ArtistsTab } from './Artists';
import { PlaylistsTab } from './Playlists';
import type { LibraryTabParams } from './routes';
import { SongsTab } from './Songs';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator<LibraryTabParams>();

const TAB_BAR_HEIGHT = 56;

const TABS = [
    { name: 'Songs', icon: Music, rootComponent: SongsTab },
    { name: 'Albums', icon: Disc3, rootComponent: AlbumsTab },
    { name: 'Artists', icon: MicVocal, rootComponent: ArtistsTab },
    { name: 'Playlists', icon: ListMusic, rootComponent: PlaylistsTab },
    { name: 'Files', icon: Folder, rootComponent: FilesScreen },
] as const;

const MiniPlayerOverlay = styled.View`
    position: absolute;
    left: 0;
    right: 0;
`;

export function LibraryScreen({ navigation }: RootScreenProps<'Library'>) {
    const { colors } = useTheme();
    const tabBarHeight = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
    const hasMiniPlayer = useAppSelector((state) => selectCurrentTrack(state) !== undefined);
    useNoticeOffset(TAB_BAR_HEIGHT + (hasMiniPlayer ? MINI_PLAYER_HEIGHT : 0));

    return (
        <Fill>
            <Tabs.Navigator
                backBehavior="none"
                screenOptions={{
                    headerShown: false,
                    tabBarActiveTintColor: colors.accent,
                    tabBarInactiveTintColor: colors.secondaryText,
                    tabBarAllowFontScaling: false,
                    tabBarLabelPosition: 'below-icon',
                    tabBarLabelStyle: { fontSize: 11, lineHeight: 14 },
                    tabBarStyle: {
                        height: tabBarHeight,
                        paddingTop: 4,
                        backgroundColor: colors.background,
                        borderTopWidth: 0,
                        elevation: 0,
                    },
                }}
            >
                {TABS.map(({ name, icon, rootComponent }) => (
                    <Tabs.Screen
                        key={name}
                        name={name}
                        options={{
                            title: t(`browse.tabs.${name}`),
                            tabBarButtonTestID: `tab-${name}`,
                            tabBarIcon: ({ focused }) => (
                                <Icon
                                    icon={icon}
                                    size={24}
                                    color={focused ? 'accent' : 'secondaryText'}
                                    strokeWidth={1.6}
                                />
                            ),
                        }}
                    >
                        {() => <TabStack rootComponent={rootComponent} />}
                    </Tabs.Screen>
                ))}
            </Tabs.Navigator>
            <MiniPlayerOverlay style={{ bottom: tabBarHeight }}>
                <MiniPlayer onOpen={() => navigation.popTo('NowPlaying')} />
            </MiniPlayerOverlay>
        </Fill>
    );
}

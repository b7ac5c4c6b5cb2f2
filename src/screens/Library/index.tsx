// SKELETON(browse): not implemented yet.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { FlashList } from '@shopify/flash-list';
import { MiniPlayer } from '@/components/player/MiniPlayer';
import { LargeTitleBar } from '@/components/screen/LargeTitleBar';
import { Screen } from '@/components/screen/Screen';
import { TrackRow } from '@/components/tracks/TrackRow';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { playTracks } from '@/store/queue/thunks';
import { selectAllTracks } from '@/store/tracks/selectors';
import { FilesScreen } from '../Files';
import type { RootScreenProps } from '../routes';
import type { LibraryTabParams } from './routes';

const Tabs = createBottomTabNavigator<LibraryTabParams>();

function SongsScreen() {
    const dispatch = useAppDispatch();
    const tracks = useAppSelector(selectAllTracks);
    return (
        <Screen>
            <LargeTitleBar title="Songs" />
            <FlashList
                data={tracks}
                renderItem={({ item, index }) => (
                    <TrackRow
                        track={item}
                        onPress={() =>
                            dispatch(playTracks(tracks, { sourceName: 'Songs', startIndex: index }))
                        }
                    />
                )}
            />
        </Screen>
    );
}

export function LibraryScreen({ navigation }: RootScreenProps<'Library'>) {
    return (
        <Tabs.Navigator
            backBehavior="none"
            screenOptions={{ headerShown: false }}
            tabBar={() => <MiniPlayer onOpen={() => navigation.popToTop()} />}
        >
            <Tabs.Screen name="Songs" component={SongsScreen} />
            <Tabs.Screen name="Files" component={FilesScreen} />
        </Tabs.Navigator>
    );
}

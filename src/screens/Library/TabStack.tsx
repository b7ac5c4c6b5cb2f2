import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { AlbumPage } from './Albums/AlbumPage';
import { ArtistPage } from './Artists/ArtistPage';
import { PlaylistPage } from './PlaylistPage';
import type { TabStackParams } from './routes';

const Stack = createNativeStackNavigator<TabStackParams>();

export function TabStack({ rootComponent }: { rootComponent: ComponentType }) {
    return (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="TabRoot" component={rootComponent} />
            <Stack.Screen name="Album" component={AlbumPage} />
            <Stack.Screen name="Artist" component={ArtistPage} />
            <Stack.Screen name="Playlist" component={PlaylistPage} />
        </Stack.Navigator>
    );
}

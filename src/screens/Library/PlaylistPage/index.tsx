import { SharedListPage } from '@/screens/SharedList';
import type { TabScreenProps } from '../routes';
import { LibraryPlaylistPage } from './LibraryPlaylistPage';
import { SmartPlaylistPage } from './SmartPlaylistPage';
import { UserPlaylistPage } from './UserPlaylistPage';

export function PlaylistPage({ route }: TabScreenProps<'Playlist'>) {
    const { kind, id } = route.params;
    switch (kind) {
        case 'user':
            return <UserPlaylistPage id={id} />;
        case 'library':
            return <LibraryPlaylistPage id={id} />;
        case 'smart':
            return <SmartPlaylistPage id={id} />;
        case 'shared':
            return <SharedListPage sharedListId={id} />;
    }
}

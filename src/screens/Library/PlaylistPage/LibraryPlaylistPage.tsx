import ListMusic from 'lucide-react-native/icons/list-music';
import { EmptyState } from '@/components/status/EmptyState';
import { t } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import { selectPlaylistName, selectListedTracks } from '@/store/playlists/selectors';
import { CollectionPage } from '../collection/CollectionPage';
import { MissingPage } from '../collection/MissingPage';
import { EmptyPlaylistPage } from './EmptyPlaylistPage';
import { useShareAction } from './playlistActions';

/** A playlist of the system library, which is read-only. */
export function LibraryPlaylistPage({ id }: { id: string }) {
    const reference = { kind: 'library', id } as const;
    const name = useAppSelector((state) => selectPlaylistName(state, reference));
    const tracks = useAppSelector((state) => selectListedTracks(state, reference));
    const shareAction = useShareAction(reference);

    if (name === undefined || !tracks) {
        return <MissingPage />;
    }
    if (tracks.length === 0) {
        return (
            <EmptyPlaylistPage name={name}>
                <EmptyState
                    icon={ListMusic}
                    title={t('playlists.library.emptyTitle')}
                    message={t('playlists.library.emptyMessage')}
                />
            </EmptyPlaylistPage>
        );
    }
    return (
        <CollectionPage
            title={name}
            subtitle={t('playlists.sections.library')}
            tracks={tracks}
            lastActions={[shareAction]}
        />
    );
}

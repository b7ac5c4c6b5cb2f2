import Dices from 'lucide-react-native/icons/dices';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Button } from '@/components/buttons/Button';
import { useSmartPlaylistRows } from '@/components/playlists/useSmartPlaylistRows';
import { EmptyState } from '@/components/status/EmptyState';
import { createId } from '@/domain/ids/createId';
import type { SmartPlaylist } from '@/domain/smartPlaylists/smartPlaylist';
import { t } from '@/i18n';
import { describeRules } from '@/i18n/describeRules';
import { useRootNavigation } from '@/screens/routes';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { smartPlaylistDeleted, smartPlaylistStored } from '@/store/smartPlaylists/slice';
import { CollectionPage } from '../collection/CollectionPage';
import { MissingPage } from '../collection/MissingPage';
import { SortingState } from '../components/SortingState';
import { UpdateListButton } from '../components/UpdateListButton';
import { EmptyPlaylistPage } from './EmptyPlaylistPage';
import { useDeleteAction, useShareAction } from './playlistActions';

function SmartPlaylistDetails({ playlist }: { playlist: SmartPlaylist }) {
    const { id, name } = playlist;
    const dispatch = useAppDispatch();
    const navigation = useRootNavigation();
    const { tracks, rows, isSorting, areRowsOutdated, updateRows } = useSmartPlaylistRows(playlist);
    const shareAction = useShareAction({ kind: 'smart', id });
    const deleteAction = useDeleteAction(name, smartPlaylistDeleted(id));
    const editAction = {
        icon: SlidersHorizontal,
        title: t('playlists.smart.editRules'),
        onPress: () => navigation.navigate('SmartPlaylistEditor', { smartPlaylistId: id }),
    };
    const reshuffleAction = playlist.sort === 'random' && {
        icon: Dices,
        title: t('playlists.smart.reshuffle'),
        onPress: () => dispatch(smartPlaylistStored({ ...playlist, randomSeed: createId() })),
    };

    if (rows.length === 0) {
        return (
            <EmptyPlaylistPage name={name} actions={[editAction, deleteAction]}>
                {isSorting ? (
                    <SortingState />
                ) : (
                    <EmptyState
                        icon={Sparkles}
                        title={t('playlists.smart.noMatches')}
                        message={t('playlists.smart.noMatchesMessage')}
                    >
                        <Button {...editAction} />
                    </EmptyState>
                )}
            </EmptyPlaylistPage>
        );
    }
    return (
        <CollectionPage
            title={name}
            subtitle={describeRules(playlist.rules, playlist.match)}
            tracks={tracks}
            rows={rows}
            firstActions={[editAction, reshuffleAction]}
            lastActions={[shareAction, deleteAction]}
            barAccessory={areRowsOutdated && <UpdateListButton onPress={updateRows} />}
        />
    );
}

export function SmartPlaylistPage({ id }: { id: string }) {
    const playlist = useAppSelector((state) => state.smartPlaylists[id]);
    return playlist ? <SmartPlaylistDetails playlist={playlist} /> : <MissingPage />;
}

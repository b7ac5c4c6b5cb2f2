import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import ListMusic from 'lucide-react-native/icons/list-music';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback } from 'react';
import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { PromptSheet } from '@/components/sheets/PromptSheet';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import { EmptyState } from '@/components/status/EmptyState';
import { MAX_PLAYLIST_NAME_LENGTH, type UserPlaylist } from '@/domain/playlists/userPlaylist';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectUserPlaylistTracks, selectUserTrackIds } from '@/store/playlists/selectors';
import { playlistDeleted, playlistRenamed } from '@/store/playlists/slice';
import { removePlaylistTrack } from '@/store/playlists/thunks';
import { CollectionPage } from '../collection/CollectionPage';
import { MissingPage } from '../collection/MissingPage';
import type { GetRowDetails } from '../components/TrackListRow';
import { AddSongsSheet } from './AddSongsSheet';
import { EditSongsSheet } from './EditSongsSheet';
import { EmptyPlaylistPage } from './EmptyPlaylistPage';
import { useDeleteAction, useShareAction } from './playlistActions';

function useEditActions({ id, name }: UserPlaylist) {
    const dispatch = useAppDispatch();
    const openSheet = useOpenSheet();
    const renameSheet = (
        <PromptSheet
            title={t('common.rename')}
            fieldLabel={t('playlists.name')}
            initialText={name}
            maxLength={MAX_PLAYLIST_NAME_LENGTH}
            onSubmit={(newName) => dispatch(playlistRenamed({ playlistId: id, name: newName }))}
        />
    );
    return {
        addAction: {
            icon: Plus,
            title: t('playlists.user.addSongs'),
            onPress: () => openSheet(<AddSongsSheet playlistId={id} name={name} />),
        },
        reorderAction: {
            icon: ArrowUpDown,
            title: t('playlists.user.editSongs'),
            onPress: () => openSheet(<EditSongsSheet playlistId={id} name={name} />),
        },
        renameAction: { icon: Pencil, title: t('common.rename'), onPress: () => openSheet(renameSheet) },
    };
}

function useRemovableRows(playlistId: string): GetRowDetails {
    const dispatch = useAppDispatch();
    return useCallback(
        (track) => ({
            extraActions: [
                {
                    icon: CircleMinus,
                    color: 'danger',
                    title: t('playlists.user.remove'),
                    onPress: () => dispatch(removePlaylistTrack(playlistId, track.id)),
                },
            ],
        }),
        [dispatch, playlistId],
    );
}

function UserPlaylistDetails({ playlist }: { playlist: UserPlaylist }) {
    const { id, name } = playlist;
    const tracks = useAppSelector((state) => selectUserPlaylistTracks(state, id));
    const missingCount = useAppSelector((state) => selectUserTrackIds(state, id).length) - tracks.length;
    const missingNote = missingCount > 0 ? t('playlists.user.missing', { count: missingCount }) : undefined;
    const { addAction, reorderAction, renameAction } = useEditActions(playlist);
    const shareAction = useShareAction({ kind: 'user', id });
    const deleteAction = useDeleteAction(name, playlistDeleted(id));
    const getRowDetails = useRemovableRows(id);

    if (tracks.length === 0) {
        return (
            <EmptyPlaylistPage name={name} actions={[renameAction, deleteAction]}>
                <EmptyState
                    icon={ListMusic}
                    title={t(missingNote ? 'playlists.user.missingTitle' : 'playlists.user.emptyTitle')}
                    message={missingNote ?? t('playlists.user.emptyMessage')}
                >
                    <Button variant="primary" {...addAction} />
                </EmptyState>
            </EmptyPlaylistPage>
        );
    }
    return (
        <CollectionPage
            title={name}
            subtitle={missingNote}
            tracks={tracks}
            getRowDetails={getRowDetails}
            firstActions={[reorderAction, renameAction]}
            lastActions={[shareAction, deleteAction]}
            barAccessory={<IconButton icon={Plus} label={addAction.title} onPress={addAction.onPress} />}
        />
    );
}

export function UserPlaylistPage({ id }: { id: string }) {
    const playlist = useAppSelector((state) => state.playlists[id]);
    return playlist ? <UserPlaylistDetails playlist={playlist} /> : <MissingPage />;
}

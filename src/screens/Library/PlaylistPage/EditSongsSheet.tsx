import ReorderableList from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ListSheet } from '@/components/sheets/ListSheet';
import { EditableTrackRow } from '@/components/tracks/EditableTrackRow';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectUserPlaylistTracks } from '@/store/playlists/selectors';
import { movePlaylistTrack, removePlaylistTrack } from '@/store/playlists/thunks';
import { playTracks } from '@/store/queue/thunks';

/** Reorders and removes the songs of one of the user's playlists. */
export function EditSongsSheet({ playlistId, name }: { playlistId: string; name: string }) {
    const dispatch = useAppDispatch();
    const { bottom } = useSafeAreaInsets();
    const tracks = useAppSelector((state) => selectUserPlaylistTracks(state, playlistId));

    return (
        <ListSheet title={name} caption={t('common.trackCount', { count: tracks.length })}>
            <ReorderableList
                data={tracks}
                keyExtractor={(track) => track.id}
                renderItem={({ item, index }) => (
                    <EditableTrackRow
                        isEditing
                        track={item}
                        removeLabel={t('playlists.user.removeTrack', { title: item.title })}
                        onPress={() => dispatch(playTracks(tracks, { sourceName: name, startIndex: index }))}
                        onRemove={() => dispatch(removePlaylistTrack(playlistId, item.id))}
                        onMove={(indexOffset) =>
                            dispatch(movePlaylistTrack(playlistId, index, index + indexOffset))
                        }
                    />
                )}
                onReorder={({ from, to }) => dispatch(movePlaylistTrack(playlistId, from, to))}
                windowSize={5}
                contentContainerStyle={{ paddingBottom: bottom + 16 }}
            />
        </ListSheet>
    );
}

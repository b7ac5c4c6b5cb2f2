import { PromptSheet } from '@/components/sheets/PromptSheet';
import type { PlaylistSummary } from '@/domain/playlists/playlistReference';
import { MAX_PLAYLIST_NAME_LENGTH } from '@/domain/playlists/userPlaylist';
import { t } from '@/i18n';
import { useAppDispatch } from '@/store/hooks';
import { createPlaylist } from '@/store/playlists/thunks';

export function NewPlaylistSheet({ onCreated }: { onCreated: (playlist: PlaylistSummary) => void }) {
    const dispatch = useAppDispatch();
    return (
        <PromptSheet
            title={t('playlists.newPlaylist')}
            fieldLabel={t('playlists.name')}
            maxLength={MAX_PLAYLIST_NAME_LENGTH}
            confirmTitle={t('playlists.create')}
            onSubmit={(name) => onCreated({ kind: 'user', id: dispatch(createPlaylist(name)), name })}
        />
    );
}

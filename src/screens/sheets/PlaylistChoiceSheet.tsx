import Plus from 'lucide-react-native/icons/plus';
import { IconTile } from '@/components/artwork/IconTile';
import { LinkRow } from '@/components/lists/LinkRow';
import { SafeAreaList } from '@/components/lists/SafeAreaList';
import { PlaylistRow } from '@/components/playlists/PlaylistRow';
import { ListSheet } from '@/components/sheets/ListSheet';
import { useCloseSheet, useOpenSheet } from '@/components/sheets/SheetProvider';
import type { PlaylistSummary } from '@/domain/playlists/playlistReference';
import { t } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import { selectPlaylistSummaries } from '@/store/playlists/selectors';
import { NewPlaylistSheet } from './NewPlaylistSheet';

interface PlaylistChoiceSheetProps {
    caption: string;
    onChoose: (playlist: PlaylistSummary) => void;
}

/** Asks for one of the user's playlists, or for a new one. */
export function PlaylistChoiceSheet({ caption, onChoose }: PlaylistChoiceSheetProps) {
    const openSheet = useOpenSheet();
    const closeSheet = useCloseSheet();
    const playlists = useAppSelector(selectPlaylistSummaries).filter(({ kind }) => kind === 'user');

    function choosePlaylist(playlist: PlaylistSummary) {
        closeSheet();
        onChoose(playlist);
    }

    return (
        <ListSheet title={t('browse.actions.addToPlaylist')} caption={caption}>
            <SafeAreaList
                data={playlists}
                renderItem={({ item }) => (
                    <PlaylistRow playlist={item} onPress={() => choosePlaylist(item)} />
                )}
                ListHeaderComponent={
                    <LinkRow
                        title={t('playlists.newPlaylist')}
                        titleColor="accent"
                        leading={<IconTile icon={Plus} />}
                        onPress={() => openSheet(<NewPlaylistSheet onCreated={choosePlaylist} />)}
                    />
                }
            />
        </ListSheet>
    );
}

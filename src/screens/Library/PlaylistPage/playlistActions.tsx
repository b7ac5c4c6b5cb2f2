import type { UnknownAction } from '@reduxjs/toolkit';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { SheetAction } from '@/components/sheets/ActionSheet';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import type { PlaylistReference } from '@/domain/playlists/playlistReference';
import { t } from '@/i18n';
import { useRootNavigation } from '@/screens/routes';
import { useAppDispatch } from '@/store/hooks';
import { useTabNavigation } from '../routes';

export function useShareAction(playlist: PlaylistReference): SheetAction {
    const navigation = useRootNavigation();
    return {
        icon: Share,
        title: t('browse.actions.shareRatings'),
        onPress: () => navigation.navigate('ShareRatings', { playlist }),
    };
}

/** Returns the action that asks for confirmation, then closes the page and dispatches `deletion`. */
export function useDeleteAction(name: string, deletion: UnknownAction): SheetAction {
    const dispatch = useAppDispatch();
    const navigation = useTabNavigation();
    const openSheet = useOpenSheet();

    function deletePlaylist() {
        navigation.goBack();
        dispatch(deletion);
    }

    return {
        icon: Trash,
        color: 'danger',
        title: t('playlists.delete.action'),
        onPress: () =>
            openSheet(
                <ConfirmSheet
                    title={t('playlists.delete.title', { name })}
                    message={t('playlists.delete.message')}
                    confirmTitle={t('common.delete')}
                    onConfirm={deletePlaylist}
                />,
            ),
    };
}

import type { LucideIcon } from 'lucide-react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Watch from 'lucide-react-native/icons/watch';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { PromptSheet } from '@/components/sheets/PromptSheet';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { useAppDispatch } from '@/store/hooks';
import { deleteImportedTrack, renameImportedTrack } from '@/store/importedTracks/thunks';
import type { WatchAction } from './watch/useWatchAction';

/** A row offers each action by swipe, in its sheet, and to screen readers. */
export interface FileAction {
    name: 'watch' | 'rename' | 'delete';
    title: string;
    /** Replaces `title` on the swipe button. */
    shortTitle?: string;
    icon: LucideIcon;
    onPress: () => void;
}

const MAX_TITLE_LENGTH = 200;

export function useFileActions(track: Track, watchAction: WatchAction | null): FileAction[] {
    const dispatch = useAppDispatch();
    const openSheet = useOpenSheet();

    const promptForTitle = () =>
        openSheet(
            <PromptSheet
                title={t('files.rename.title')}
                fieldLabel={t('files.rename.fieldLabel')}
                initialText={track.title}
                maxLength={MAX_TITLE_LENGTH}
                onSubmit={(title) => dispatch(renameImportedTrack(track.id, title))}
            />,
        );

    const confirmDeletion = () =>
        openSheet(
            <ConfirmSheet
                title={t('files.delete.title', { title: track.title })}
                message={t('files.delete.message')}
                confirmTitle={t('common.delete')}
                onConfirm={() => dispatch(deleteImportedTrack(track))}
            />,
        );

    const actions: FileAction[] = [
        { name: 'rename', title: t('common.rename'), icon: Pencil, onPress: promptForTitle },
        { name: 'delete', title: t('common.delete'), icon: Trash, onPress: confirmDeletion },
    ];
    return watchAction ? [{ name: 'watch', icon: Watch, ...watchAction }, ...actions] : actions;
}

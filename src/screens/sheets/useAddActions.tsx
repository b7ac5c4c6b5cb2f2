import ListEnd from 'lucide-react-native/icons/list-end';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ListStart from 'lucide-react-native/icons/list-start';
import type { SheetAction } from '@/components/sheets/ActionSheet';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import type { PlaylistSummary } from '@/domain/playlists/playlistReference';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { useAppDispatch } from '@/store/hooks';
import { noticeShown } from '@/store/notice/slice';
import { addPlaylistTracks } from '@/store/playlists/thunks';
import { enqueueTracks } from '@/store/queue/thunks';
import { PlaylistChoiceSheet } from './PlaylistChoiceSheet';

/** Returns the title of a single track, or "12 songs". */
function describeTracks(tracks: readonly Track[]): string {
    const onlyTrack = tracks.length === 1 ? tracks[0] : undefined;
    return onlyTrack?.title ?? t('common.trackCount', { count: tracks.length });
}

/** Returns the actions that add `tracks` to the queue or to a playlist. */
export function useAddActions(tracks: readonly Track[], onAdded?: () => void): SheetAction[] {
    const dispatch = useAppDispatch();
    const openSheet = useOpenSheet();

    function reportResult(message: string) {
        dispatch(noticeShown(message));
        onAdded?.();
    }

    function addToQueue(position: 'next' | 'last') {
        dispatch(enqueueTracks(tracks, position));
        reportResult(t(`browse.actions.queued.${position}`, { subject: describeTracks(tracks) }));
    }

    function addToPlaylist({ id, name }: PlaylistSummary) {
        const addedTracks = dispatch(addPlaylistTracks(id, tracks));
        const messageKey = addedTracks.length > 0 ? 'playlists.user.added' : 'playlists.user.alreadyAdded';
        reportResult(t(messageKey, { subject: describeTracks(addedTracks), name }));
    }

    return [
        { icon: ListStart, title: t('browse.actions.playNext'), onPress: () => addToQueue('next') },
        { icon: ListEnd, title: t('browse.actions.addToQueue'), onPress: () => addToQueue('last') },
        {
            icon: ListPlus,
            title: t('browse.actions.addToPlaylist'),
            onPress: () =>
                openSheet(<PlaylistChoiceSheet caption={describeTracks(tracks)} onChoose={addToPlaylist} />),
        },
    ];
}

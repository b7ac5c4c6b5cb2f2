import ListMusic from 'lucide-react-native/icons/list-music';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { findCoverTrack } from '@/domain/browse/trackGroup';
import type { PlaylistSummary } from '@/domain/playlists/playlistReference';
import { t } from '@/i18n';
import { describeRules } from '@/i18n/describeRules';
import { useAppSelector } from '@/store/hooks';
import { selectListedTracks } from '@/store/playlists/selectors';
import { selectSharedListItems } from '@/store/sharedLists/selectors';
import { Artwork } from '../artwork/Artwork';
import { IconTile } from '../artwork/IconTile';
import { LinkRow } from '../lists/LinkRow';

interface PlaylistRowProps {
    playlist: PlaylistSummary;
    trailing?: ReactNode;
    onPress: () => void;
}

const KIND_ICONS = { smart: Sparkles, user: ListMusic, library: ListMusic, shared: Users };

export function PlaylistRow({ playlist, ...rowProps }: PlaylistRowProps) {
    const { kind, id, name } = playlist;
    const smartPlaylist = useAppSelector((state) =>
        kind === 'smart' ? state.smartPlaylists[id] : undefined,
    );
    const tracks = useAppSelector((state) => selectListedTracks(state, playlist));
    const count = useAppSelector((state) => (tracks ?? selectSharedListItems(state, id)).length);
    const coverTrack = findCoverTrack(tracks ?? []);
    return (
        <LinkRow
            title={name}
            caption={
                smartPlaylist
                    ? describeRules(smartPlaylist.rules, smartPlaylist.match)
                    : t('common.trackCount', { count })
            }
            leading={
                coverTrack ? (
                    <Artwork track={coverTrack} />
                ) : (
                    <IconTile icon={KIND_ICONS[kind]} isAccented={kind === 'smart'} />
                )
            }
            {...rowProps}
        />
    );
}

import Check from 'lucide-react-native/icons/check';
import { Artwork } from '@/components/artwork/Artwork';
import { IconTile } from '@/components/artwork/IconTile';
import { Icon } from '@/components/Icon';
import { LinkRow } from '@/components/lists/LinkRow';
import type { PlaylistSummary } from '@/domain/playlists/playlistReference';
import {
    createPlaylistTarget,
    createTrackTarget,
    isSameTarget,
    type ScheduleTarget,
} from '@/domain/schedules/scheduleTarget';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { formatArtistAndAlbum } from '@/i18n/formatArtistAndAlbum';
import { TARGET_ICONS } from './targetIcons';

export interface TargetSelectionProps {
    selectedTarget: ScheduleTarget | null;
    onSelect: (target: ScheduleTarget) => void;
}

export function TargetOption({
    item,
    selectedTarget,
    onSelect,
}: TargetSelectionProps & { item: PlaylistSummary | Track }) {
    const isPlaylist = 'kind' in item;
    const target = isPlaylist ? createPlaylistTarget(item) : createTrackTarget(item);
    const caption = isPlaylist ? t(`schedules.targetTypes.${target.targetType}`) : formatArtistAndAlbum(item);
    const isSelected = selectedTarget !== null && isSameTarget(target, selectedTarget);

    return (
        <LinkRow
            role="radio"
            aria-checked={isSelected}
            title={target.targetName}
            caption={caption}
            leading={
                isPlaylist ? (
                    <IconTile icon={TARGET_ICONS[target.targetType]} isAccented={item.kind === 'smart'} />
                ) : (
                    <Artwork track={item} />
                )
            }
            trailing={isSelected && <Icon icon={Check} size={20} color="accent" strokeWidth={2.2} />}
            onPress={() => onSelect(target)}
        />
    );
}

import Check from 'lucide-react-native/icons/check';
import styled from 'styled-components/native';
import { Artwork } from '@/components/artwork/Artwork';
import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/Icon';
import { Fill } from '@/components/Layout';
import { Caption, Label } from '@/components/Typography';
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
import { IconTile } from '@/screens/Library/components/LinkRow';
import { PAGE_MARGIN } from '@/theme';
import { TARGET_ICONS } from './targetIcons';

export interface TargetSelectionProps {
    selectedTarget: ScheduleTarget | null;
    onSelect: (target: ScheduleTarget) => void;
}

const Container = styled(Touchable)`
    flex-direction: row;
    align-items: center;
    gap: 10px;
    padding: 8px ${PAGE_MARGIN}px;
`;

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
        <Container
            role="radio"
            aria-label={target.targetName}
            aria-valuetext={caption}
            aria-checked={isSelected}
            onPress={() => onSelect(target)}
        >
            {isPlaylist ? (
                <IconTile icon={TARGET_ICONS[target.targetType]} isAccented={item.kind === 'smart'} />
            ) : (
                <Artwork track={item} />
            )}
            <Fill $gap={2}>
                <Label numberOfLines={1}>{target.targetName}</Label>
                <Caption numberOfLines={1}>{caption}</Caption>
            </Fill>
            {isSelected && <Icon icon={Check} size={20} color="accent" strokeWidth={2.2} />}
        </Container>
    );
}

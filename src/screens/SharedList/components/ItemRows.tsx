import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import styled from 'styled-components/native';
import { IconTile } from '@/components/artwork/IconTile';
import { Column, Row } from '@/components/Layout';
import { NamedRating } from '@/components/rating/NamedRating';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import { OptionalThumbnail, RowTexts } from '@/components/tracks/RowParts';
import { TrackRow } from '@/components/tracks/TrackRow';
import { Caption, Label, TabLabel } from '@/components/Typography';
import { getVisibleLove } from '@/domain/ratings/rating';
import type { SharedItem } from '@/domain/sharing/share';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import { selectStars, selectVisibleLove } from '@/store/ratings/selectors';
import { selectIsSyncEnabled } from '@/store/settings/slice';
import { PAGE_MARGIN } from '@/theme';
import { TrackActionsSheet } from '../../sheets/TrackActionsSheet';

const Ratings = styled(Column)`
    align-items: flex-end;
    gap: 5px;
    padding: 4px;
`;

const NotFoundLabel = styled(TabLabel)`
    align-self: flex-start;
`;

/** Aligns with a `TrackRow`. */
const MissingRow = styled(Row)`
    flex-wrap: wrap;
    padding: 8px 12px 8px ${PAGE_MARGIN}px;
`;

function SenderRating({ item }: { item: SharedItem }) {
    const love = getVisibleLove(item.love, useAppSelector(selectIsSyncEnabled));
    return <NamedRating ownerName={t('sharing.comparison.sender')} stars={item.stars} love={love} />;
}

function OwnRating({ ratingKey }: { ratingKey: string }) {
    const stars = useAppSelector((state) => selectStars(state, ratingKey));
    const love = useAppSelector((state) => selectVisibleLove(state, ratingKey));
    return <NamedRating ownerName={t('sharing.comparison.recipient')} stars={stars} love={love} />;
}

export function FoundItemRow({
    item,
    track,
    onPress,
}: {
    item: SharedItem;
    track: Track;
    onPress: () => void;
}) {
    const openSheet = useOpenSheet();
    return (
        <TrackRow
            track={track}
            onPress={onPress}
            onLongPress={() => openSheet(<TrackActionsSheet track={track} />)}
            trailing={
                <Ratings>
                    <SenderRating item={item} />
                    <OwnRating ratingKey={track.ratingKey} />
                </Ratings>
            }
        />
    );
}

export function MissingItemRow({ item }: { item: SharedItem }) {
    return (
        <MissingRow $gap={10}>
            <OptionalThumbnail>
                <IconTile icon={CircleDashed} size={18} color="outline" />
            </OptionalThumbnail>
            <RowTexts>
                <Label numberOfLines={1} $color="secondaryText">
                    {item.title}
                </Label>
                <Caption numberOfLines={1}>{item.artist || t('common.unknownArtist')}</Caption>
            </RowTexts>
            <Ratings>
                <SenderRating item={item} />
                <NotFoundLabel>{t('sharing.comparison.notFound')}</NotFoundLabel>
            </Ratings>
        </MissingRow>
    );
}

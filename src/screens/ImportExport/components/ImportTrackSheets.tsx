import type { ListRenderItem } from '@shopify/flash-list';
import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { Column, Row } from '@/components/Layout';
import { SafeAreaList } from '@/components/lists/SafeAreaList';
import { NamedRating } from '@/components/rating/NamedRating';
import { RatingDisplay } from '@/components/rating/RatingDisplay';
import { ListSheet } from '@/components/sheets/ListSheet';
import { RowTexts } from '@/components/tracks/RowParts';
import { Caption, Label } from '@/components/Typography';
import { getVisibleLove, type RatingEdit } from '@/domain/ratings/rating';
import type { ImportedRating } from '@/domain/ratingsFile/ratingsFile';
import type { TrackQuery } from '@/domain/tracks/createTrackMatcher';
import { t } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import { selectStars, selectVisibleLove } from '@/store/ratings/selectors';
import { selectIsSyncEnabled } from '@/store/settings/slice';
import { PAGE_MARGIN } from '@/theme';

interface TrackListSheetProps<Item> {
    title: string;
    items: readonly Item[];
    renderItem: ListRenderItem<Item>;
}

const RowContainer = styled(Row)`
    flex-wrap: wrap;
    padding: 9px ${PAGE_MARGIN}px;
`;

const Ratings = styled(Column)`
    align-items: flex-end;
`;

function RatedRow({ track, children }: PropsWithChildren<{ track: TrackQuery }>) {
    return (
        <RowContainer $gap={10}>
            <RowTexts>
                <Label numberOfLines={1}>{track.title}</Label>
                <Caption numberOfLines={1}>{track.artist ?? t('common.unknownArtist')}</Caption>
            </RowTexts>
            <Ratings $gap={5}>{children}</Ratings>
        </RowContainer>
    );
}

function ConflictRow({ target, values }: RatingEdit) {
    const isSyncEnabled = useAppSelector(selectIsSyncEnabled);
    const stars = useAppSelector((state) => selectStars(state, target.ratingKey));
    const love = useAppSelector((state) => selectVisibleLove(state, target.ratingKey));
    return (
        <RatedRow track={target}>
            <NamedRating ownerName={t('importExport.preview.ownRating')} stars={stars} love={love} />
            <NamedRating
                ownerName={t('importExport.preview.fileRating')}
                stars={values.stars ?? stars}
                love={getVisibleLove(values.love ?? love, isSyncEnabled)}
            />
        </RatedRow>
    );
}

function TrackListSheet<Item>({ title, items, renderItem }: TrackListSheetProps<Item>) {
    return (
        <ListSheet title={title} caption={t('common.trackCount', { count: items.length })}>
            <SafeAreaList data={items} renderItem={renderItem} />
        </ListSheet>
    );
}

export function ConflictsSheet({ conflicts }: { conflicts: RatingEdit[] }) {
    return (
        <TrackListSheet
            title={t('importExport.preview.conflicting')}
            items={conflicts}
            renderItem={({ item }) => <ConflictRow {...item} />}
        />
    );
}

export function UnmatchedSheet({ tracks }: { tracks: ImportedRating[] }) {
    const isSyncEnabled = useAppSelector(selectIsSyncEnabled);
    return (
        <TrackListSheet
            title={t('importExport.preview.unmatched')}
            items={tracks}
            renderItem={({ item }) => (
                <RatedRow track={item}>
                    <RatingDisplay stars={item.stars} love={getVisibleLove(item.love, isSyncEnabled)} />
                </RatedRow>
            )}
        />
    );
}

import { memo } from 'react';
import styled from 'styled-components/native';
import { Artwork } from '@/components/artwork/Artwork';
import { Touchable } from '@/components/buttons/Touchable';
import { Fill, Row } from '@/components/Layout';
import { AverageStars, describeAverage } from '@/components/rating/AverageStars';
import { Caption, COMPACT_FONT_SCALE, Label } from '@/components/Typography';
import type { Album } from '@/domain/browse/albums';
import { findCoverTrack } from '@/domain/browse/trackGroup';
import { t } from '@/i18n';
import { joinDetails } from '@/i18n/format';
import { useRatingSummary } from '../hooks/useRatingSummary';
import { useTabNavigation } from '../routes';

const TitleRow = styled(Row)`
    margin: 8px 0 2px;
`;

export const AlbumCard = memo(function AlbumCard({ album, width }: { album: Album; width: number }) {
    const navigation = useTabNavigation();
    const summary = useRatingSummary(album.tracks);
    const coverTrack = findCoverTrack(album.tracks);
    const title = album.title ?? t('common.unknownAlbum');
    const artist = album.artist ?? t('common.unknownArtist');
    return (
        <Touchable
            style={{ width }}
            aria-label={title}
            aria-valuetext={joinDetails(artist, describeAverage(summary))}
            onPress={() => navigation.navigate('Album', { id: album.id })}
        >
            {coverTrack && <Artwork track={coverTrack} size={width} />}
            <TitleRow $gap={6}>
                <Fill>
                    <Label numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                        {title}
                    </Label>
                </Fill>
                <AverageStars summary={summary} />
            </TitleRow>
            <Caption numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {artist}
            </Caption>
        </Touchable>
    );
});

import styled from 'styled-components/native';
import { Badge } from '@/components/Badge';
import { Column, Fill, Row } from '@/components/Layout';
import { COMPACT_FONT_SCALE, Subtitle, Title } from '@/components/Typography';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { formatArtistAndAlbum } from '@/i18n/formatArtistAndAlbum';
import { useAppSelector } from '@/store/hooks';
import { selectIsTrackPlayable } from '@/store/tracks/selectors';

const Container = styled(Column)`
    padding: 8px 0 4px;
`;

export function TrackTitle({ track }: { track: Track }) {
    const isPlayable = useAppSelector((state) => selectIsTrackPlayable(state, track));
    return (
        <Container $gap={2}>
            <Row $gap={8}>
                <Fill>
                    <Title role="heading" numberOfLines={2} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                        {track.title}
                    </Title>
                </Fill>
                <Badge label={t(isPlayable ? `player.source.${track.source}` : 'player.unavailable')} />
            </Row>
            <Subtitle numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {formatArtistAndAlbum(track)}
            </Subtitle>
        </Container>
    );
}

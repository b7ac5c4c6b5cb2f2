import styled from 'styled-components/native';
import { useAnnouncement } from '@/components/accessibility/useAnnouncement';
import { FittedArtwork } from '@/components/artwork/GlowingArtwork';
import { Column, Fill } from '@/components/Layout';
import { useIsCompactScreen } from '@/components/screen/useIsCompactScreen';
import { COMPACT_FONT_SCALE, Subtitle, Title } from '@/components/Typography';
import type { Track } from '@/domain/tracks/track';
import { formatArtistAndAlbum } from '@/i18n/formatArtistAndAlbum';
import { ExcerptControls } from './ExcerptControls';
import { SessionProgress } from './SessionProgress';

const Content = styled(Fill)<{ $isCompact: boolean }>`
    gap: ${({ $isCompact }) => ($isCompact ? 10 : 24)}px;
    padding: 4px 20px ${({ $isCompact }) => ($isCompact ? 8 : 48)}px;
`;

export function Excerpt({ track }: { track: Track }) {
    const isCompact = useIsCompactScreen();
    const subtitle = formatArtistAndAlbum(track);
    useAnnouncement(`${track.title}, ${subtitle}`);

    return (
        <Content $isCompact={isCompact}>
            <SessionProgress />
            <FittedArtwork track={track} />
            <Column $gap={2}>
                <Title
                    role="heading"
                    $isCentered
                    numberOfLines={1}
                    maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                >
                    {track.title}
                </Title>
                <Subtitle $isCentered numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                    {subtitle}
                </Subtitle>
            </Column>
            <ExcerptControls track={track} />
        </Content>
    );
}

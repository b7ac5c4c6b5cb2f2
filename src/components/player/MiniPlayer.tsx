import styled from 'styled-components/native';
import { t } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import { selectPositionMs } from '@/store/playback/slice';
import { selectCurrentTrack } from '@/store/queue/selectors';
import { floatingShadow, radii } from '@/theme';
import { Artwork } from '../artwork/Artwork';
import { Touchable } from '../buttons/Touchable';
import { Fill, Row } from '../Layout';
import { TrackStars } from '../rating/TrackStars';
import { OptionalThumbnail } from '../tracks/RowParts';
import { Caption, COMPACT_FONT_SCALE, Label } from '../Typography';
import { PlayPauseButton } from './PlayPauseButton';

export const MINI_PLAYER_HEIGHT = 60;

const Container = styled(Row)`
    height: ${MINI_PLAYER_HEIGHT}px;
    margin: 0 8px;
    overflow: hidden;
    border-radius: ${radii.card}px;
    background-color: ${({ theme }) => theme.colors.elevatedBackground};
`;

const Summary = styled(Touchable)`
    flex: 1;
    flex-direction: row;
    align-items: center;
    align-self: stretch;
    gap: 10px;
    padding-left: 10px;
`;

const ProgressLine = styled.View`
    position: absolute;
    left: 0;
    bottom: 0;
    height: 2px;
    background-color: ${({ theme }) => theme.colors.star};
`;

function PlaybackProgress({ durationMs }: { durationMs: number }) {
    const positionMs = useAppSelector(selectPositionMs);
    return <ProgressLine style={{ width: `${(100 * positionMs) / Math.max(1, durationMs)}%` }} />;
}

/** Renders nothing while there is no current track. */
export function MiniPlayer({ onOpen }: { onOpen: () => void }) {
    const track = useAppSelector(selectCurrentTrack);
    if (!track) {
        return null;
    }
    return (
        <Container testID="mini-player" style={floatingShadow}>
            <Summary aria-label={t('player.openNowPlaying')} aria-valuetext={track.title} onPress={onOpen}>
                <OptionalThumbnail>
                    <Artwork track={track} size={40} />
                </OptionalThumbnail>
                <Fill $gap={1}>
                    <Label numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                        {track.title}
                    </Label>
                    <Caption numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                        {track.artist ?? t('common.unknownArtist')}
                    </Caption>
                </Fill>
            </Summary>
            <TrackStars track={track} size="row" />
            <PlayPauseButton iconSize={22} />
            <PlaybackProgress durationMs={track.durationMs} />
        </Container>
    );
}

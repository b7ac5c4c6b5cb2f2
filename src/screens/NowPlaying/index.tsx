import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { FittedArtwork } from '@/components/artwork/GlowingArtwork';
import { Column, Fill } from '@/components/Layout';
import { useNoticeOffset } from '@/components/notices/NoticeProvider';
import { RatingBar } from '@/components/rating/RatingBar';
import { Screen } from '@/components/screen/Screen';
import { useIsCompactScreen } from '@/components/screen/useIsCompactScreen';
import type { Track } from '@/domain/tracks/track';
import { useAppSelector } from '@/store/hooks';
import { selectCurrentTrack } from '@/store/queue/selectors';
import { DESTINATION_BAR_HEIGHT, DestinationBar } from './components/DestinationBar';
import { NothingPlaying } from './components/NothingPlaying';
import { PlayerHeader } from './components/PlayerHeader';
import { TrackProgress } from './components/TrackProgress';
import { TrackTitle } from './components/TrackTitle';
import { TransportControls } from './components/TransportControls';

const Content = styled(Fill)<{ $isCompact: boolean }>`
    padding: 4px ${({ $isCompact }) => ($isCompact ? 28 : 32)}px 0;
`;

const RatingArea = styled.View`
    margin: 0 -12px;
`;

/** Notices go in the gap above the destinations. A compact layout has none, so there they go on the artwork. */
function Player({ track }: { track: Track }) {
    const { bottom } = useSafeAreaInsets();
    const isCompact = useIsCompactScreen();
    const [controlsHeight, setControlsHeight] = useState(0);
    const gap = isCompact ? 4 : 10;
    useNoticeOffset(DESTINATION_BAR_HEIGHT + (isCompact ? controlsHeight : -6));

    return (
        <Fill $gap={isCompact ? 0 : 48} style={{ paddingBottom: bottom }}>
            <Content $gap={gap} $isCompact={isCompact}>
                <FittedArtwork track={track} />
                <Column
                    $gap={gap}
                    onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}
                >
                    <TrackTitle track={track} />
                    <RatingArea>
                        <RatingBar track={track} />
                    </RatingArea>
                    <TrackProgress track={track} />
                    <TransportControls />
                </Column>
            </Content>
            <DestinationBar />
        </Fill>
    );
}

export function NowPlayingScreen() {
    const track = useAppSelector(selectCurrentTrack);
    return (
        <Screen>
            <PlayerHeader track={track} />
            {track ? <Player track={track} /> : <NothingPlaying />}
        </Screen>
    );
}

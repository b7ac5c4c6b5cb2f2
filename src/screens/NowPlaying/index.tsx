import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { FittedArtwork } from '@/components/artwork/GlowingArtwork';
import { Fill } from '@/components/Layout';
import { RatingBar } from '@/components/rating/RatingBar';
import { Screen } from '@/components/screen/Screen';
import { useIsCompactScreen } from '@/components/screen/useIsCompactScreen';
import { useAppSelector } from '@/store/hooks';
import { selectCurrentTrack } from '@/store/queue/selectors';
import { DestinationBar } from './components/DestinationBar';
import { NothingPlaying } from './components/NothingPlaying';
import { PlayerHeader } from './components/PlayerHeader';
import { TrackProgress } from './components/TrackProgress';
import { TrackTitle } from './components/TrackTitle';
import { TransportControls } from './components/TransportControls';

const Content = styled(Fill)`
    padding: 4px 32px 0;
`;

const RatingArea = styled.View`
    margin: 0 -12px;
`;

export function NowPlayingScreen() {
    const track = useAppSelector(selectCurrentTrack);
    const { bottom } = useSafeAreaInsets();
    const isCompact = useIsCompactScreen();

    return (
        <Screen>
            <PlayerHeader track={track} />
            {track ? (
                <Fill $gap={isCompact ? 0 : 48} style={{ paddingBottom: bottom }}>
                    <Content $gap={isCompact ? 4 : 10}>
                        <FittedArtwork track={track} />
                        <TrackTitle track={track} />
                        <RatingArea>
                            <RatingBar track={track} />
                        </RatingArea>
                        <TrackProgress track={track} />
                        <TransportControls />
                    </Content>
                    <DestinationBar isCompact={isCompact} />
                </Fill>
            ) : (
                <NothingPlaying />
            )}
        </Screen>
    );
}

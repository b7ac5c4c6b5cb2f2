import Repeat from 'lucide-react-native/icons/repeat';
import RepeatOne from 'lucide-react-native/icons/repeat-1';
import Shuffle from 'lucide-react-native/icons/shuffle';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import styled from 'styled-components/native';
import { IconButton } from '@/components/buttons/IconButton';
import { Row } from '@/components/Layout';
import { PlayPauseButton } from '@/components/player/PlayPauseButton';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { skipToNext, skipToPrevious } from '@/store/playback/thunks';
import { repeatModeCycled } from '@/store/queue/slice';
import { toggleShuffle } from '@/store/queue/thunks';

const Controls = styled(Row)`
    justify-content: space-between;
    min-height: 56px;
    margin: 0 -12px;
`;

export function TransportControls() {
    const dispatch = useAppDispatch();
    const isShuffled = useAppSelector((state) => state.queue.isShuffled);
    const repeatMode = useAppSelector((state) => state.queue.repeatMode);

    return (
        <Controls>
            <IconButton
                role="switch"
                aria-checked={isShuffled}
                icon={Shuffle}
                size={20}
                color={isShuffled ? 'accent' : 'secondaryText'}
                strokeWidth={isShuffled ? 2.6 : 1.8}
                label={t('player.shuffle')}
                onPress={() => dispatch(toggleShuffle())}
            />
            <IconButton
                icon={SkipBack}
                size={30}
                isFilled
                label={t('player.previous')}
                onPress={() => dispatch(skipToPrevious())}
            />
            <PlayPauseButton iconSize={48} />
            <IconButton
                icon={SkipForward}
                size={30}
                isFilled
                label={t('player.next')}
                onPress={() => dispatch(skipToNext())}
            />
            <IconButton
                icon={repeatMode === 'one' ? RepeatOne : Repeat}
                size={20}
                color={repeatMode === 'off' ? 'secondaryText' : 'accent'}
                strokeWidth={repeatMode === 'off' ? 1.8 : 2.6}
                label={t(`player.repeat.${repeatMode}`)}
                onPress={() => dispatch(repeatModeCycled())}
            />
        </Controls>
    );
}

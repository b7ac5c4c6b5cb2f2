import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsPlaying } from '@/store/playback/slice';
import { togglePlayback } from '@/store/playback/thunks';
import { IconButton } from '../buttons/IconButton';

export function PlayPauseButton({ iconSize }: { iconSize: number }) {
    const dispatch = useAppDispatch();
    const isPlaying = useAppSelector(selectIsPlaying);
    return (
        <IconButton
            icon={isPlaying ? Pause : Play}
            size={iconSize}
            isFilled
            strokeWidth={1}
            label={t(isPlaying ? 'player.pause' : 'player.play')}
            onPress={() => dispatch(togglePlayback())}
        />
    );
}

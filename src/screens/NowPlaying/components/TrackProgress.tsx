import { View } from 'react-native';
import { getProgressProps } from '@/components/accessibility/getProgressProps';
import { CaptionedProgress } from '@/components/player/CaptionedProgress';
import { SeekBar } from '@/components/player/SeekBar';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import { selectPreparedFraction } from '@/store/midiRenders/selectors';

/** The seek bar, or the progress of the MIDI render that playback waits for. */
export function TrackProgress({ track }: { track: Track }) {
    const fraction = useAppSelector((state) => selectPreparedFraction(state, track));
    if (fraction === null) {
        return <SeekBar durationMs={track.durationMs} />;
    }
    const percent = Math.round(fraction * 100);
    return (
        <View {...getProgressProps(t('midi.preparing'), fraction)}>
            <CaptionedProgress
                fraction={fraction}
                color="star"
                startCaption={t('midi.preparing')}
                endCaption={t('midi.percentage', { percent })}
            />
        </View>
    );
}

import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { t } from '@/i18n';
import { formatDuration } from '@/i18n/format';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectPositionMs } from '@/store/playback/slice';
import { seekBy, seekTo } from '@/store/playback/thunks';
import { getAdjustableProps } from '../accessibility/getAdjustableProps';
import { CaptionedProgress } from './CaptionedProgress';

const ADJUST_STEP_MS = 10_000;

/** Shows and sets the position in the current track. */
export function SeekBar({ durationMs }: { durationMs: number }) {
    const dispatch = useAppDispatch();
    const playbackPositionMs = useAppSelector(selectPositionMs);
    const [draggedPositionMs, setDraggedPositionMs] = useState<number | null>(null);
    const [width, setWidth] = useState(1);
    const positionMs = draggedPositionMs ?? playbackPositionMs;

    const seekGesture = useMemo(() => {
        const getPositionMs = (x: number) => Math.min(1, Math.max(0, x / width)) * durationMs;
        // `onEnd` also runs for a cancelled gesture, such as one that the system's back swipe takes over.
        const seekIfCompleted = ({ x }: { x: number }, isCompleted: boolean) => {
            if (isCompleted) {
                dispatch(seekTo(getPositionMs(x)));
            }
        };
        const drag = Gesture.Pan()
            .withTestId('seek-drag')
            .runOnJS(true)
            .minDistance(2)
            .onUpdate(({ x }) => setDraggedPositionMs(getPositionMs(x)))
            .onEnd(seekIfCompleted)
            .onFinalize(() => setDraggedPositionMs(null));
        const tap = Gesture.Tap().runOnJS(true).onEnd(seekIfCompleted);
        return Gesture.Race(drag, tap);
    }, [dispatch, durationMs, width]);

    const accessibilityProps = getAdjustableProps({
        label: t('player.position'),
        valueText: formatDuration(positionMs),
        onAdjust: (step) => dispatch(seekBy(step * ADJUST_STEP_MS)),
    });

    return (
        <GestureDetector gesture={seekGesture}>
            <View
                {...accessibilityProps}
                onLayout={({ nativeEvent }) => setWidth(Math.max(1, nativeEvent.layout.width))}
            >
                <CaptionedProgress
                    fraction={positionMs / durationMs}
                    color="text"
                    isEnlarged={draggedPositionMs !== null}
                    startCaption={formatDuration(positionMs)}
                    endCaption={`-${formatDuration(durationMs - positionMs + (positionMs % 1000))}`}
                />
            </View>
        </GestureDetector>
    );
}

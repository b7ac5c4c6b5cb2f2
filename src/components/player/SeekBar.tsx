import { useMemo, useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { t } from '@/i18n';
import { formatDuration } from '@/i18n/format';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectPositionMs } from '@/store/playback/slice';
import { seekBy, seekTo } from '@/store/playback/thunks';
import { CaptionedProgress } from './CaptionedProgress';

const ADJUST_STEP_MS = 10_000;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Shows and sets the position in the current track. */
export function SeekBar({ durationMs }: { durationMs: number }) {
    const dispatch = useAppDispatch();
    const playbackPositionMs = useAppSelector(selectPositionMs);
    const [draggedPositionMs, setDraggedPositionMs] = useState<number | null>(null);
    const [width, setWidth] = useState(1);
    const positionMs = draggedPositionMs ?? playbackPositionMs;

    const dragGesture = useMemo(() => {
        const getPositionMs = (x: number) => Math.min(1, Math.max(0, x / width)) * durationMs;
        const drag = Gesture.Pan()
            .runOnJS(true)
            .minDistance(2)
            .onUpdate(({ x }) => setDraggedPositionMs(getPositionMs(x)))
            .onEnd(({ x }) => dispatch(seekTo(getPositionMs(x))))
            .onFinalize(() => setDraggedPositionMs(null));
        const tap = Gesture.Tap()
            .runOnJS(true)
            .onEnd(({ x }) => dispatch(seekTo(getPositionMs(x))));
        return Gesture.Race(drag, tap);
    }, [dispatch, durationMs, width]);

    function adjustPosition({ nativeEvent }: AccessibilityActionEvent) {
        dispatch(seekBy(nativeEvent.actionName === 'increment' ? ADJUST_STEP_MS : -ADJUST_STEP_MS));
    }

    return (
        <GestureDetector gesture={dragGesture}>
            <View
                accessible
                role="slider"
                aria-label={t('player.position')}
                aria-valuetext={formatDuration(positionMs)}
                accessibilityActions={ADJUST_ACTIONS}
                onAccessibilityAction={adjustPosition}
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

import { useMemo, useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { t } from '@/i18n';
import { formatDuration } from '@/i18n/format';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectPositionMs } from '@/store/playback/slice';
import { seekBy, seekTo } from '@/store/playback/thunks';
import { Row } from '../Layout';
import { ProgressBar } from '../status/ProgressBar';
import { COMPACT_FONT_SCALE, TimeCaption } from '../Typography';

const ADJUST_STEP_MS = 10_000;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const BarArea = styled.View`
    height: 28px;
    padding-top: 6px;
    justify-content: center;
`;

const Times = styled(Row)`
    justify-content: space-between;
`;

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
                <BarArea>
                    <ProgressBar
                        fraction={positionMs / durationMs}
                        color="text"
                        height={draggedPositionMs === null ? 5 : 8}
                    />
                </BarArea>
                <Times>
                    <TimeCaption maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                        {formatDuration(positionMs)}
                    </TimeCaption>
                    <TimeCaption maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                        -{formatDuration(durationMs - positionMs + (positionMs % 1000))}
                    </TimeCaption>
                </Times>
            </View>
        </GestureDetector>
    );
}

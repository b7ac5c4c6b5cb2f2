import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useKeepAwake } from 'expo-keep-awake';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { Chip } from '@/components/buttons/Chip';
import { Fill } from '@/components/Layout';
import { createCues, findCurrentCueIndex, type Cue, type LyricLine } from '@/domain/lyrics/lyrics';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsPlaying, selectPositionMs } from '@/store/playback/slice';
import { seekTo } from '@/store/playback/thunks';
import { BottomFade, FADE_HEIGHT } from './BottomFade';
import { SyncedLine } from './SyncedLine';

/** The scroll position of the current line, from the top (0) to the bottom (1) of the list. */
const CURRENT_LINE_POSITION = 0.32;
const CONTENT_STYLE = { paddingTop: 8, paddingBottom: 2 * FADE_HEIGHT };

const ResumeChip = styled(Chip)`
    position: absolute;
    bottom: 4px;
    align-self: center;
`;

function KeepAwake() {
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    return null;
}

/** Returns the list props that keep the cue at `currentIndex` in view while `isEnabled`. */
function useAutoScroll(currentIndex: number, isEnabled: boolean) {
    const ref = useRef<FlashListRef<Cue>>(null);
    const [isLoaded, setIsLoaded] = useState(false);
    const animated = !useReducedMotion();

    useEffect(() => {
        if (isLoaded && isEnabled) {
            const index = Math.max(0, currentIndex);
            ref.current?.scrollToIndex({ index, viewPosition: CURRENT_LINE_POSITION, animated });
        }
    }, [currentIndex, isEnabled, isLoaded, animated]);

    return { ref, onLoad: () => setIsLoaded(true) };
}

export function SyncedLyrics({ lines }: { lines: LyricLine[] }) {
    const dispatch = useAppDispatch();
    const cues = useMemo(() => createCues(lines), [lines]);
    const currentIndex = useAppSelector((state) => findCurrentCueIndex(cues, selectPositionMs(state)));
    const isPlaying = useAppSelector(selectIsPlaying);
    const [isAutoScrolling, setIsAutoScrolling] = useState(true);
    const autoScrollProps = useAutoScroll(currentIndex, isAutoScrolling);

    const seekToLine = useCallback(
        (startMs: number) => {
            dispatch(seekTo(startMs));
            setIsAutoScrolling(true);
        },
        [dispatch],
    );

    return (
        <Fill>
            <FlashList
                {...autoScrollProps}
                testID="synced-lyrics"
                data={cues}
                contentContainerStyle={CONTENT_STYLE}
                showsVerticalScrollIndicator={false}
                onScrollBeginDrag={() => setIsAutoScrolling(false)}
                renderItem={({ item, index }) => (
                    <SyncedLine cue={item} isCurrent={index === currentIndex} onSeek={seekToLine} />
                )}
            />
            <BottomFade />
            {!isAutoScrolling && (
                <ResumeChip
                    isProminent
                    icon={LocateFixed}
                    title={t('lyrics.resumeScrolling')}
                    onPress={() => setIsAutoScrolling(true)}
                />
            )}
            {isPlaying && <KeepAwake />}
        </Fill>
    );
}

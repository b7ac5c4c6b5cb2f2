import { useEffect, useRef, useState } from 'react';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import styled from 'styled-components/native';
import type { SheetAction } from '@/components/sheets/ActionSheet';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import { TrackRow } from '@/components/tracks/TrackRow';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { formatDuration, joinDetails } from '@/i18n/format';
import { TrackActionsSheet } from '@/screens/sheets/TrackActionsSheet';
import { useFileActions, type FileAction } from '../useFileActions';
import { useWatchAction } from '../watch/useWatchAction';
import { SwipeButtons } from './SwipeButtons';

interface FileRowProps {
    track: Track;
    onPress: () => void;
    /** Closes the row that was open before. */
    setOpenRow: (row: SwipeableMethods | null) => void;
}

/** A swiped row takes no touches, so a swipe that starts on a star never rates. */
const Foreground = styled.View<{ $isSwiped: boolean }>`
    background-color: ${({ theme }) => theme.colors.background};
    pointer-events: ${({ $isSwiped }) => ($isSwiped ? 'none' : 'auto')};
`;

function createSheetAction({ name, title, icon, onPress }: FileAction): SheetAction {
    return { title, icon, onPress, color: name === 'delete' ? 'danger' : undefined };
}

export function FileRow({ track, onPress, setOpenRow }: FileRowProps) {
    const openSheet = useOpenSheet();
    const swipeable = useRef<SwipeableMethods>(null);
    const [isSwiped, setIsSwiped] = useState(false);
    const watchAction = useWatchAction(track);
    const actions = useFileActions(track, watchAction);
    const formatName = track.format && t(`files.format.${track.format}`);

    // The list recycles rows, and the next track must not inherit an open one.
    useEffect(() => {
        swipeable.current?.reset();
        setIsSwiped(false);
    }, [track.id]);

    function handleSwipeStart() {
        setIsSwiped(true);
        setOpenRow(swipeable.current);
    }

    function showActions() {
        setOpenRow(null);
        openSheet(<TrackActionsSheet track={track} extraActions={actions.map(createSheetAction)} />);
    }

    return (
        <ReanimatedSwipeable
            ref={swipeable}
            overshootRight={false}
            rightThreshold={40}
            onSwipeableOpenStartDrag={handleSwipeStart}
            onSwipeableWillClose={() => setIsSwiped(false)}
            renderRightActions={(_progress, _translation, { close }) => (
                <SwipeButtons actions={actions} closeRow={close} />
            )}
        >
            <Foreground $isSwiped={isSwiped}>
                <TrackRow
                    track={track}
                    caption={joinDetails(formatName, formatDuration(track.durationMs), watchAction?.status)}
                    captionLineCount={3}
                    screenReaderActions={actions}
                    onPress={onPress}
                    onLongPress={showActions}
                />
            </Foreground>
        </ReanimatedSwipeable>
    );
}

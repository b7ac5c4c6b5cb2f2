import { useEffect, useRef } from 'react';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTheme } from 'styled-components/native';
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

/** Leaves the left edge to the back swipe of iOS, because the row's gesture starts in both directions. */
const SWIPE_HIT_SLOP = { left: -32 };

function createSheetAction({ name, title, icon, onPress }: FileAction): SheetAction {
    return { title, icon, onPress, color: name === 'delete' ? 'danger' : undefined };
}

export function FileRow({ track, onPress, setOpenRow }: FileRowProps) {
    const { colors } = useTheme();
    const openSheet = useOpenSheet();
    const swipeable = useRef<SwipeableMethods>(null);
    const wasSwiped = useRef(false);
    const watchAction = useWatchAction(track);
    const actions = useFileActions(track, watchAction);
    const formatName = track.format && t(`files.format.${track.format}`);

    // The list recycles rows, and the next track must not inherit an open one.
    useEffect(() => {
        if (wasSwiped.current) {
            wasSwiped.current = false;
            swipeable.current?.reset();
            // `reset` leaves the tap-to-close gesture enabled, which cancels every press on the row.
            swipeable.current?.close();
        }
    }, [track.id]);

    function handleSwipeStart() {
        wasSwiped.current = true;
        setOpenRow(swipeable.current);
    }

    function showActions() {
        setOpenRow(null);
        openSheet(<TrackActionsSheet track={track} extraActions={actions.map(createSheetAction)} />);
    }

    return (
        <ReanimatedSwipeable
            ref={swipeable}
            hitSlop={SWIPE_HIT_SLOP}
            overshootRight={false}
            rightThreshold={40}
            onSwipeableOpenStartDrag={handleSwipeStart}
            childrenContainerStyle={{ backgroundColor: colors.background }}
            renderRightActions={(_progress, _translation, { close }) => (
                <SwipeButtons actions={actions} closeRow={close} />
            )}
        >
            <TrackRow
                track={track}
                caption={joinDetails(formatName, formatDuration(track.durationMs), watchAction?.status)}
                captionLineCount={3}
                screenReaderActions={actions}
                onPress={onPress}
                onLongPress={showActions}
            />
        </ReanimatedSwipeable>
    );
}

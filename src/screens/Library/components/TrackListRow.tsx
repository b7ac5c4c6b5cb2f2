import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';
import type { SheetAction } from '@/components/sheets/ActionSheet';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import { TrackRow, type TrackRowProps } from '@/components/tracks/TrackRow';
import type { Track } from '@/domain/tracks/track';
import { t } from '@/i18n';
import { TrackActionsSheet } from '@/screens/sheets/TrackActionsSheet';
import { ListHeading } from './ListHeading';
import { SelectableTrackRow } from './SelectableTrackRow';

interface RowDetails extends Pick<TrackRowProps, 'caption' | 'leading'> {
    /** Shown above the row. */
    heading?: string;
    extraActions?: SheetAction[];
}

export type GetRowDetails = (track: Track, index: number) => RowDetails;

interface TrackListRowProps {
    track: Track;
    index: number;
    /** `undefined` outside selection mode. */
    isSelected: boolean | undefined;
    getDetails: GetRowDetails | undefined;
    onPlay: (index: number) => void;
    onToggle: (track: Track) => void;
}

export const TrackListRow = memo(function TrackListRow({
    track,
    index,
    isSelected,
    getDetails,
    onPlay,
    onToggle,
}: TrackListRowProps) {
    const openSheet = useOpenSheet();
    const { heading, extraActions = [], ...rowProps } = getDetails?.(track, index) ?? {};
    const toggleTrack = () => onToggle(track);

    function openActions() {
        const selectAction = {
            icon: CircleCheck,
            title: t('browse.selection.startWithTrack'),
            onPress: toggleTrack,
        };
        openSheet(<TrackActionsSheet track={track} extraActions={[selectAction, ...extraActions]} />);
    }

    return (
        <>
            {heading !== undefined && <ListHeading>{heading}</ListHeading>}
            {isSelected === undefined ? (
                <TrackRow
                    {...rowProps}
                    track={track}
                    onPress={() => onPlay(index)}
                    onLongPress={openActions}
                />
            ) : (
                <SelectableTrackRow
                    {...rowProps}
                    track={track}
                    isSelected={isSelected}
                    onPress={toggleTrack}
                />
            )}
        </>
    );
});

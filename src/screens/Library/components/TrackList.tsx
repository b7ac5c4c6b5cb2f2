import { useCallback } from 'react';
import type { Track } from '@/domain/tracks/track';
import { useAppDispatch } from '@/store/hooks';
import { playTracks } from '@/store/queue/thunks';
import type { TrackSelection } from '../hooks/useTrackSelection';
import { TabList, type TabListProps } from './TabList';
import { TrackListRow, type GetRowDetails } from './TrackListRow';

interface TrackListProps extends Omit<TabListProps<Track>, 'data' | 'renderItem'> {
    tracks: readonly Track[];
    /** Shown after "Playing from". */
    sourceName: string;
    selection: TrackSelection;
    /** Every row re-renders when its identity changes. */
    getRowDetails?: GetRowDetails;
}

/** Rows that play from their position, rate inline, open the track actions, and can be selected. */
export function TrackList({ tracks, sourceName, selection, getRowDetails, ...listProps }: TrackListProps) {
    const dispatch = useAppDispatch();
    const { selectedTracks, toggleTrack } = selection;
    const playFromIndex = useCallback(
        (startIndex: number) => dispatch(playTracks(tracks, { sourceName, startIndex })),
        [dispatch, tracks, sourceName],
    );
    const renderRow = useCallback(
        ({ item, index }: { item: Track; index: number }) => (
            <TrackListRow
                track={item}
                index={index}
                isSelected={selectedTracks?.has(item.id)}
                getDetails={getRowDetails}
                onPlay={playFromIndex}
                onToggle={toggleTrack}
            />
        ),
        [selectedTracks, getRowDetails, playFromIndex, toggleTrack],
    );
    return <TabList testID="track-list" data={tracks} renderItem={renderRow} {...listProps} />;
}

import { useDeferredValue, useMemo } from 'react';
import { createRowAccumulator } from '@/domain/browse/createRowAccumulator';
import { hasSameItems } from '@/domain/collections/arrays';
import type { Criteria } from '@/domain/smartPlaylists/smartPlaylist';
import type { Track } from '@/domain/tracks/track';
import { selectLookupState } from '@/store/browse/trackLookups';
import { selectBrowseIndex } from '@/store/browseIndex/selectors';
import { useAppSelector } from '@/store/hooks';
import { selectSmartPlaylistTracks } from '@/store/smartPlaylists/selectors';
import { useSnapshot } from './useSnapshot';

interface SmartPlaylistRows {
    /** The tracks that match now. */
    tracks: readonly Track[];
    /** The tracks to list. A rating can append a row, but never moves or removes one. */
    rows: readonly Track[];
    areRowsOutdated: boolean;
    /** Makes `rows` equal to `tracks`. */
    updateRows: () => void;
}

export function useSmartPlaylistRows(criteria: Criteria): SmartPlaylistRows {
    const index = useAppSelector(selectBrowseIndex);
    // Deferred, so that the tapped star fills before the playlist is updated.
    const lookupState = useDeferredValue(useAppSelector(selectLookupState));
    const [tracks] = useSnapshot(
        (state) => selectSmartPlaylistTracks(state, criteria),
        [criteria, index, lookupState],
    );
    const [accumulateRows, updateRows] = useSnapshot(
        () => createRowAccumulator(tracks),
        [criteria, index.songs.items.length],
    );
    const rows = useMemo(() => accumulateRows(tracks), [accumulateRows, tracks]);
    const areRowsOutdated = useMemo(() => rows !== tracks && !hasSameItems(rows, tracks), [rows, tracks]);
    return { tracks, rows, areRowsOutdated, updateRows };
}

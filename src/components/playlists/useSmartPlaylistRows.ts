import { useDeferredValue, useMemo } from 'react';
import { createRowAccumulator } from '@/domain/browse/createRowAccumulator';
import { hasSameItems } from '@/domain/collections/arrays';
import type { Criteria } from '@/domain/smartPlaylists/smartPlaylist';
import type { Track } from '@/domain/tracks/track';
import { selectLookupState } from '@/store/browse/trackLookups';
import { selectBrowseIndex } from '@/store/browseIndex/selectors';
import { useAppSelector } from '@/store/hooks';
import { loadSmartPlaylistTracks } from '@/store/smartPlaylists/selectors';
import { useAsyncSnapshot } from '../hooks/useAsyncSnapshot';
import { useSnapshot } from '../hooks/useSnapshot';

interface SmartPlaylistRows {
    /** The tracks that match now. */
    tracks: readonly Track[];
    /** The tracks to list. A rating can append a row, but never moves or removes one. */
    rows: readonly Track[];
    /** True until the playlist has been evaluated on the current tracks. */
    isSorting: boolean;
    areRowsOutdated: boolean;
    /** Makes `rows` equal to `tracks`. */
    updateRows: () => void;
}

const NO_TRACKS: readonly Track[] = [];

export function useSmartPlaylistRows(criteria: Criteria): SmartPlaylistRows {
    const index = useAppSelector(selectBrowseIndex);
    // Deferred, so that the tapped star fills before the playlist is updated.
    const lookupState = useDeferredValue(useAppSelector(selectLookupState));
    const evaluation = useAsyncSnapshot(
        async (state) => ({ criteria, index, tracks: await loadSmartPlaylistTracks(state, criteria) }),
        [criteria, index, lookupState],
    );
    const tracks = evaluation?.tracks ?? NO_TRACKS;
    const [accumulateRows, updateRows] = useSnapshot(
        () => createRowAccumulator(tracks),
        [evaluation?.criteria, evaluation?.index.songs.items.length],
    );
    const rows = useMemo(() => accumulateRows(tracks), [accumulateRows, tracks]);
    const areRowsOutdated = useMemo(() => rows !== tracks && !hasSameItems(rows, tracks), [rows, tracks]);
    return { tracks, rows, isSorting: evaluation?.index !== index, areRowsOutdated, updateRows };
}

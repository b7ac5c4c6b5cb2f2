import type { Track } from '../tracks/track';

/**
 * Returns a function that merges each new version of a list into the rows shown so far: new tracks are
 * appended, and no row moves or leaves. It returns the same array while nothing is new.
 */
export function createRowAccumulator(
    initialRows: readonly Track[],
): (tracks: readonly Track[]) => readonly Track[] {
    let rows = initialRows;
    const rowIds = new Set<string>();
    return (tracks) => {
        if (tracks === rows) {
            return rows;
        }
        rows.slice(rowIds.size).forEach((row) => rowIds.add(row.id));
        const addedTracks = tracks.filter((track) => !rowIds.has(track.id));
        rows = addedTracks.length > 0 ? rows.concat(addedTracks) : rows;
        return rows;
    };
}

import { processInChunks } from '@/domain/async/processInChunks';
import type { Backup } from '@/domain/backup/backup';
import { getEntry } from '@/domain/collections/shardedMap';
import { addPlayStats, NEVER_PLAYED, type PlayStats } from '@/domain/tracks/playStats';
import { selectLyricsSegments } from '../lyrics/selectors';
import { lyricsAttached } from '../lyrics/slice';
import { playStatsStored } from '../playStats/slice';
import type { AppThunk } from '../types';

/** Keeps the greater count, so that restoring twice counts no play twice. */
export function mergePlayStats(entries: Backup['playStats']): AppThunk<Promise<void>> {
    return (dispatch, getState) =>
        processInChunks(entries, (chunk) => {
            const mergedEntries = chunk.map(([trackId, stats]): [string, PlayStats] => {
                const stored = getEntry(getState().playStats, trackId) ?? NEVER_PLAYED;
                const playCount = Math.max(stored.playCount, stats.playCount);
                return [trackId, { ...addPlayStats(stored, stats), playCount }];
            });
            dispatch(playStatsStored(mergedEntries));
        });
}

export function attachMissingLyrics(lyrics: Backup['lyrics']): AppThunk {
    return (dispatch, getState) => {
        dispatch(
            lyricsAttached(lyrics.filter(({ trackId }) => !selectLyricsSegments(getState(), trackId, 'lrc'))),
        );
    };
}

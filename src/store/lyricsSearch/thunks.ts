import type { Track } from '@/domain/tracks/track';
import { LyricsTimeoutError, type OnlineLyrics } from '@/services/lyricsProvider/LyricsProvider';
import { onlineLyricsCached } from '../lyrics/slice';
import { selectTrack } from '../tracks/selectors';
import type { AppThunk } from '../types';
import { searchStatusChanged, type SearchFailure } from './slice';

function reportFailure(error: unknown): AppThunk<SearchFailure> {
    return (_dispatch, _getState, { logger }) => {
        logger.warn('A lyrics request failed', error);
        return error instanceof LyricsTimeoutError ? 'timedOut' : 'unavailable';
    };
}

/** Does nothing if the track was deleted while the request ran. */
export function cacheOnlineLyrics(trackId: string, { text }: OnlineLyrics): AppThunk {
    return (dispatch, getState) => {
        if (selectTrack(getState(), trackId)) {
            dispatch(onlineLyricsCached({ trackId, text, fetchedAt: Date.now() }));
        }
    };
}

/** Looks `track` up, and caches its lyrics. A failure caches nothing. */
export function findOnlineLyrics({ id: trackId, title, artist, durationMs }: Track): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { lyricsProvider }) => {
        dispatch(searchStatusChanged({ trackId, status: 'searching' }));
        try {
            const lyrics = await lyricsProvider.findLyrics({ title, artist, durationMs });
            if (lyrics) {
                dispatch(cacheOnlineLyrics(trackId, lyrics));
            } else {
                dispatch(searchStatusChanged({ trackId, status: 'notFound' }));
            }
        } catch (error) {
            dispatch(searchStatusChanged({ trackId, status: dispatch(reportFailure(error)) }));
        }
    };
}

/** Resolves with at least one candidate, or with the reason why there is none. */
export function searchOnlineLyrics(searchText: string): AppThunk<Promise<OnlineLyrics[] | SearchFailure>> {
    return (dispatch, _getState, { lyricsProvider }) =>
        lyricsProvider.searchLyrics(searchText).then(
            (results) => (results.length > 0 ? results : 'notFound'),
            (error) => dispatch(reportFailure(error)),
        );
}

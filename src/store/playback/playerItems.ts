import { getFollowingIndex } from '@/domain/queue/queue';
import { isLibraryTrackId, type Track } from '@/domain/tracks/track';
import type { FileSystem } from '@/services/fileSystem/FileSystem';
import type { PlayerItem } from '@/services/player/Player';
import { selectRenderedAudioPath } from '../midiRenders/selectors';
import { selectQueuedTrack } from '../queue/selectors';
import { selectIsTrackPlayable } from '../tracks/selectors';
import { loadArtworkUrl } from '../tracks/thunks';
import type { AppThunk, RootState } from '../types';

/** The native player slows down with long queues, and each item needs its artwork extracted. */
const MAX_UPCOMING_ITEM_COUNT = 10;

/** Returns `null` for a streaming-catalog track, and for a MIDI track that is not rendered yet. */
function getAudioUrl(state: RootState, track: Track, fileSystem: FileSystem): string | null {
    if (track.source !== 'midi' && isLibraryTrackId(track.id)) {
        return track.fileUri;
    }
    const path = track.source === 'midi' ? selectRenderedAudioPath(state, track) : track.fileUri;
    return path === null ? null : fileSystem.getUrl(path);
}

function selectIsReadyToPlay(state: RootState, track: Track): boolean {
    return track.source === 'midi'
        ? selectRenderedAudioPath(state, track) !== null
        : selectIsTrackPlayable(state, track);
}

export function createPlayerItem(track: Track, queueIndex: number): AppThunk<Promise<PlayerItem>> {
    return async (dispatch, getState, { fileSystem }) => {
        const { id: trackId, catalogId, title, artist, album, durationMs } = track;
        const url = getAudioUrl(getState(), track, fileSystem);
        const artworkUrl = await dispatch(loadArtworkUrl(track, 'full'));
        return { trackId, queueIndex, url, catalogId, title, artist, album, artworkUrl, durationMs };
    };
}

/**
 * Builds the items that the player continues with by itself. They end before the first track that needs
 * the store: the player then reports `ended`, and the store renders or skips that track.
 */
export function createUpcomingItems(): AppThunk<Promise<PlayerItem[]>> {
    return async (dispatch, getState) => {
        const state = getState();
        const { queue } = state;
        if (queue.playsExcerpts || state.playback.stopsAfterTrack) {
            return [];
        }
        const items: Promise<PlayerItem>[] = [];
        let queueIndex = getFollowingIndex(queue, queue.currentIndex, queue.repeatMode);
        while (queueIndex !== null && items.length < MAX_UPCOMING_ITEM_COUNT) {
            const track = selectQueuedTrack(state, queueIndex);
            if (!track || !selectIsReadyToPlay(state, track)) {
                break;
            }
            items.push(dispatch(createPlayerItem(track, queueIndex)));
            queueIndex = getFollowingIndex(queue, queueIndex, queue.repeatMode);
        }
        return Promise.all(items);
    };
}

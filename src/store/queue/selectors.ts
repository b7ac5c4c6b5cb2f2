import { getFollowingIndex } from '@/domain/queue/queue';
import type { Track } from '@/domain/tracks/track';
import { selectIsTrackPlayable, selectTrack } from '../tracks/selectors';
import type { RootState } from '../types';

export function selectQueuedTrack(state: RootState, queueIndex: number): Track | undefined {
    const trackId = state.queue.trackIds[queueIndex];
    return trackId === undefined ? undefined : selectTrack(state, trackId);
}

export function selectCurrentTrackId({ queue }: RootState): string | undefined {
    return queue.trackIds[queue.currentIndex];
}

export function selectCurrentTrack(state: RootState): Track | undefined {
    return selectQueuedTrack(state, state.queue.currentIndex);
}

function selectIsIndexPlayable(state: RootState, queueIndex: number): boolean {
    const track = selectQueuedTrack(state, queueIndex);
    return track !== undefined && selectIsTrackPlayable(state, track);
}

/** Returns the index that the Next button plays, or `null` if no playable track follows. */
export function selectNextPlayableIndex(state: RootState): number | null {
    const { queue } = state;
    const repeatMode = queue.repeatMode === 'off' || queue.playsExcerpts ? 'off' : 'all';
    let index: number | null = queue.currentIndex;
    for (let step = 0; step < queue.trackIds.length; step++) {
        index = getFollowingIndex(queue, index, repeatMode);
        if (index === null || selectIsIndexPlayable(state, index)) {
            return index;
        }
    }
    return null;
}

/** Returns `null` among excerpts, where only Quick Rate's Undo goes back. */
export function selectPreviousPlayableIndex(state: RootState): number | null {
    if (state.queue.playsExcerpts) {
        return null;
    }
    for (let index = state.queue.currentIndex - 1; index >= 0; index--) {
        if (selectIsIndexPlayable(state, index)) {
            return index;
        }
    }
    return null;
}
